import { AvailabilityScreen } from '@/screens/AvailabilityScreen'
import { BacklogScreen } from '@/screens/BacklogScreen'
import { BurndownScreen } from '@/screens/BurndownScreen'
import { HistoryScreen } from '@/screens/HistoryScreen'
import { ImportScreen } from '@/screens/import/ImportScreen'
import { MemberScheduleScreen } from '@/screens/MemberScheduleScreen'
import { NotFoundScreen } from '@/screens/NotFoundScreen'
import { PaywallScreen } from '@/screens/PaywallScreen'
import { PrivacyScreen } from '@/screens/PrivacyScreen'
import { SettingsScreen } from '@/screens/SettingsScreen'
import { SprintDetailScreen } from '@/screens/SprintDetailScreen'
import { SprintsScreen } from '@/screens/SprintsScreen'
import { TaskEditScreen } from '@/screens/TaskEditScreen'
import { TeamCalendarScreen } from '@/screens/TeamCalendarScreen'
import { TeamDetailScreen } from '@/screens/TeamDetailScreen'
import { TeamsScreen } from '@/screens/TeamsScreen'
import { UnassignedScreen } from '@/screens/UnassignedScreen'
import { WrapUpScreen } from '@/screens/wrapUp/WrapUpScreen'

// One chunk for them all: Metro loads up front whatever two lazy chunks share.
export const LATER_SCREENS = {
  Sprints: SprintsScreen,
  Teams: TeamsScreen,
  Settings: SettingsScreen,
  SprintDetail: SprintDetailScreen,
  Availability: AvailabilityScreen,
  Burndown: BurndownScreen,
  WrapUp: WrapUpScreen,
  TaskEdit: TaskEditScreen,
  Backlog: BacklogScreen,
  Unassigned: UnassignedScreen,
  Import: ImportScreen,
  TeamDetail: TeamDetailScreen,
  TeamCalendar: TeamCalendarScreen,
  MemberSchedule: MemberScheduleScreen,
  History: HistoryScreen,
  Paywall: PaywallScreen,
  Privacy: PrivacyScreen,
  NotFound: NotFoundScreen,
}
