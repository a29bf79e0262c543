import AppWindow from 'lucide-react-native/icons/app-window'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useStores } from '@/hooks/useStores'
import { FullScreenMessage } from './FullScreenMessage'

/** Shows the app once its records are open, and otherwise says why they are not. */
export function StoreGate({ children }: { children: ReactNode }): ReactNode {
  const { planner, billing } = useStores()
  const phase = useStore(planner, (state) => state.phase)
  const reopen = useStore(planner, (state) => state.reopen)
  const tierKnown = useStore(billing, (state) => state.loaded)

  switch (phase) {
    case 'opening':
      return null
    case 'ready':
      return tierKnown ? children : null
    case 'closed':
      return (
        <FullScreenMessage
          icon={AppWindow}
          title="Loadline is open in another tab"
          text="One tab at a time can edit, so that neither overwrites the other."
          action={{ label: 'Use here', onPress: reopen }}
        />
      )
    case 'newerFormat':
      return (
        <FullScreenMessage
          icon={TriangleAlert}
          title="Update Loadline to open these plans"
          text="They were saved by a newer version. Nothing has been changed."
        />
      )
    case 'unreadable':
      return (
        <FullScreenMessage
          icon={TriangleAlert}
          title="Your plans could not be read"
          text="This device’s storage did not answer, or Loadline is not allowed to use it. Nothing has been changed."
          action={{ label: 'Try again', onPress: reopen }}
        />
      )
  }
}
