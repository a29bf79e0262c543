import Lock from 'lucide-react-native/icons/lock'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { Button, IconButton } from '@/components/shared/Button'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useProGate } from '@/hooks/useProGate'

/** Import and "+", for a sprint or, without one, for the backlog. */
export function TaskActions(target: { sprintId?: string }): ReactNode {
  const navigation = useAppNavigation()
  const gate = useProGate()
  return (
    <>
      <Button
        label="Import"
        kind="link"
        onPress={() => gate('import', () => navigation.navigate('Import', target))}
      />
      <IconButton
        label="New task"
        icon={Plus}
        kind="dark"
        onPress={() => gate('tasks', () => navigation.navigate('TaskEdit', target))}
      />
    </>
  )
}

/** What stands in for editing on Free. */
export function TasksLocked({ kept }: { kept: boolean }): ReactNode {
  const navigation = useAppNavigation()
  return (
    <Banner
      tone={kept ? 'caution' : 'good'}
      icon={Lock}
      title={kept ? 'Tasks are read-only on Free' : 'Plan task by task with Pro'}
      detail={
        kept
          ? 'They are kept for when you return to Pro. Until then, load is the planned load.'
          : 'Add or import tasks, and each load adds itself up.'
      }
      onPress={() => navigation.navigate('Paywall', { reason: 'tasks' })}
    />
  )
}
