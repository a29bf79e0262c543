import { createStore, type StoreApi } from 'zustand/vanilla'

export type Notice = {
  message: string
  action?: { label: string; run: () => void }
  isDeletion?: boolean
}

export type Warning = { message: string; sprintId: string; memberIds: readonly string[] }

/** The two toasts. They show together, so that a warning never takes an Undo away. */
export type NoticeState = {
  notice: Notice | null
  warning: Warning | null
  /** The places that can draw toasts, the topmost last. */
  hosts: readonly string[]
  host: (id: string) => () => void
  /** Null takes the toast down. */
  notify: (notice: Notice | null) => void
  warn: (warning: Warning | null) => void
}

const READ_MS = 5000
const ACT_MS = 10_000

export function createNoticeStore(): StoreApi<NoticeState> {
  const timers: Partial<Record<'notice' | 'warning', ReturnType<typeof setTimeout>>> = {}

  return createStore<NoticeState>((set) => {
    function show<Slot extends keyof typeof timers>(
      slot: Slot,
      toast: NoticeState[Slot],
      duration: number,
    ): void {
      clearTimeout(timers[slot])
      if (toast) timers[slot] = setTimeout(() => set({ [slot]: null }), duration)
      set({ [slot]: toast })
    }

    return {
      notice: null,
      warning: null,
      hosts: [],
      host(id) {
        set(({ hosts }) => ({ hosts: [...hosts, id] }))
        return () => set(({ hosts }) => ({ hosts: hosts.filter((other) => other !== id) }))
      },
      notify: (notice) => show('notice', notice, notice?.action ? ACT_MS : READ_MS),
      warn: (warning) => show('warning', warning, READ_MS),
    }
  })
}
