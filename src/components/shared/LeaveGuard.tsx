import { usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useState, type ReactNode, type RefObject } from 'react'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { DiscardDialog } from './Dialog'

type Props = {
  dirty: boolean
  /** Set just before the screen leaves by its own choice, such as after Save. */
  finished?: RefObject<boolean>
}

/** Asks before Back, a swipe or a link throws away a screen's unsaved input. */
export function LeaveGuard({ dirty, finished }: Props): ReactNode {
  const navigation = useAppNavigation()
  const [leaving, setLeaving] = useState<NavigationAction | null>(null)
  usePreventRemove(dirty, ({ data }) => {
    if (finished?.current) navigation.dispatch(data.action)
    else setLeaving(data.action)
  })
  if (!leaving) return null
  return (
    <DiscardDialog
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  )
}
