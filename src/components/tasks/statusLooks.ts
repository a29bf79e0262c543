import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import { STATUSES } from '@/types/fields'
import { STATUS_NAMES } from '@/utils/words'

export const STATUS_LOOKS = {
  todo: { of: Circle, colour: 'muted' },
  inProgress: { of: CircleDot, colour: 'upcoming' },
  done: { of: CircleCheck, colour: 'accentText' },
} as const

export const STATUS_OPTIONS = STATUSES.map((value) => ({
  value,
  title: STATUS_NAMES[value],
  icon: STATUS_LOOKS[value].of,
}))
