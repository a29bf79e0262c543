/** An unmounted Modal emits no `onDismiss`, so the queue allows this long for UIKit to remove it. */
export const DISMISSAL_DELAY_MS = 100

export type ModalQueue = {
  /** Calls `present` once every earlier modal is dismissed. Call the result on unmount. */
  enqueue: (present: () => void) => () => void
}

/** Presents modals one at a time, in the order in which they mount. */
export function createModalQueue(): ModalQueue {
  /** The first callback belongs to the modal that is presented or being dismissed. */
  let presentCallbacks: (() => void)[] = []

  function presentNext(): void {
    presentCallbacks.shift()
    presentCallbacks[0]?.()
  }

  return {
    enqueue(present) {
      presentCallbacks.push(present)
      if (presentCallbacks.length === 1) present()
      return () => {
        if (presentCallbacks[0] === present) setTimeout(presentNext, DISMISSAL_DELAY_MS)
        else presentCallbacks = presentCallbacks.filter((callback) => callback !== present)
      }
    },
  }
}
