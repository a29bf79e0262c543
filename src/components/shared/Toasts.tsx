import { useEffect, useId, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { DIALOG_WIDTH, DOCK_CLEARANCE, RADIUS, SPACE, TOUCH } from '@/constants/layout'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useKeyboardShown } from '@/hooks/useKeyboardShown'
import { themedStyles } from '@/hooks/usePalette'
import { useStores } from '@/hooks/useStores'
import { useTables } from '@/hooks/useTables'
import { useViewpoint } from '@/hooks/useViewpoint'
import type { Notice, Warning } from '@/stores/noticeStore'
import { isFinished } from '@/utils/sprintState'
import { findLive } from '@/utils/tables'
import { AppText } from './AppText'
import { Press } from './Press'

function Toast({ message, action, dismiss }: Notice & { dismiss: () => void }): ReactNode {
  const styles = useStyles()
  useAnnouncement(message)
  return (
    <View style={styles.toast}>
      <AppText type="strong" colour="page" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Press
          label={action.label}
          onPress={() => {
            dismiss()
            action.run()
          }}
        >
          <AppText type="strong" colour="invertedAccent">
            {action.label}
          </AppText>
        </Press>
      )}
    </View>
  )
}

/** The over-capacity toast. With Pro, it offers to rebalance a sprint that is not finished. */
function WarningToast({
  message,
  sprintId,
  dismiss,
}: Warning & { dismiss: () => void }): ReactNode {
  const navigation = useAppNavigation()
  const { today, isPro } = useViewpoint()
  const sprint = useTables((tables) => findLive(tables, 'sprints', sprintId))
  const canRebalance = isPro && sprint !== null && !isFinished(sprint, today)
  const action = {
    label: 'Rebalance',
    run: () => navigation.navigate('SprintDetail', { sprintId, sheet: 'rebalance' }, { pop: true }),
  }
  return <Toast message={message} action={canRebalance ? action : undefined} dismiss={dismiss} />
}

/** A native modal covers the app, so each overlay mounts its own instance. The newest one renders. */
export function Toasts(): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isKeyboardShown = useKeyboardShown()
  const id = useId()
  const { notice, warning, hosts, notify, warn, host } = useStore(useStores().notices)
  // A toast from before an overlay opened would cover its controls with an unrelated Undo.
  const [earlierToasts] = useState([notice, warning])

  useEffect(() => host(id), [host, id])
  if (hosts.at(-1) !== id) return null

  const position = isKeyboardShown
    ? { top: insets.top + SPACE.sm }
    : { bottom: insets.bottom + DOCK_CLEARANCE - SPACE.sm }
  return (
    <View role="status" style={[styles.container, position]}>
      {warning && !earlierToasts.includes(warning) && (
        <WarningToast {...warning} dismiss={() => warn(null)} />
      )}
      {notice && !earlierToasts.includes(notice) && (
        <Toast {...notice} dismiss={() => notify(null)} />
      )}
    </View>
  )
}

// Touches pass through all but the action, so a toast never blocks the row under it.
const useStyles = themedStyles((palette) => ({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACE.sm,
    width: '100%',
    maxWidth: DIALOG_WIDTH,
    paddingHorizontal: SPACE.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    maxWidth: '100%',
    minHeight: TOUCH,
    paddingHorizontal: 18,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.text,
    pointerEvents: 'box-none',
  },
  message: { paddingVertical: SPACE.sm, pointerEvents: 'none' },
}))
