import type { LucideIcon } from 'lucide-react-native'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Inbox from 'lucide-react-native/icons/inbox'
import Pin from 'lucide-react-native/icons/pin'
import type { Destination } from '@/utils/taskChoices'

/** `button` labels one task's button, `option` its picker row, and `bulk` the chip for all tasks. */
type DestinationLabels = { button: string; option: string; bulk: string; icon: LucideIcon }

export const DESTINATION_LABELS: Record<Destination, DestinationLabels> = {
  nextSprint: {
    button: 'Carry',
    option: 'Carry over to the next sprint',
    bulk: 'Carry all',
    icon: ArrowRight,
  },
  backlog: {
    button: 'Backlog',
    option: 'Send to the backlog',
    bulk: 'All to backlog',
    icon: Inbox,
  },
  currentSprint: { button: 'Leave', option: 'Leave in this sprint', bulk: 'Leave all', icon: Pin },
}
