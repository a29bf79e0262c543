import Archive from 'lucide-react-native/icons/archive'
import Clock from 'lucide-react-native/icons/clock'
import Flag from 'lucide-react-native/icons/flag'
import Play from 'lucide-react-native/icons/play'
import type { ReactNode } from 'react'
import { Badge } from '@/components/shared/Badge'
import type { SprintState } from '@/types/plan'
import { STATE_NAMES } from '@/utils/words'

const LOOKS = {
  upcoming: { tone: 'info', icon: Clock },
  active: { tone: 'good', icon: Play },
  ended: { tone: 'caution', icon: Flag },
  archived: { tone: 'quiet', icon: Archive },
} as const

export function StateBadge({ state }: { state: SprintState }): ReactNode {
  return <Badge text={STATE_NAMES[state]} {...LOOKS[state]} />
}
