import type { LucideIcon } from 'lucide-react-native'
import CalendarRange from 'lucide-react-native/icons/calendar-range'
import Gauge from 'lucide-react-native/icons/gauge'
import Settings from 'lucide-react-native/icons/settings'
import Users from 'lucide-react-native/icons/users'
import type { TabRoutes } from '@/types/routes'

export type TabName = keyof TabRoutes

export type TabBarProps = { current: string | undefined; onSelect: (name: TabName) => void }

export const TABS: readonly { name: TabName; icon: LucideIcon }[] = [
  { name: 'Dashboard', icon: Gauge },
  { name: 'Sprints', icon: CalendarRange },
  { name: 'Teams', icon: Users },
  { name: 'Settings', icon: Settings },
]
