import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { PaywallReason } from './plan'

export type SprintSheet = 'edit' | 'dates' | 'calculate' | 'rebalance' | 'assign' | 'share'

export type TabRoutes = {
  Dashboard: undefined
  Sprints: { sheet?: 'new'; teamId?: string } | undefined
  Teams: undefined
  Settings: undefined
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  SprintDetail: { sprintId: string; sheet?: SprintSheet }
  Availability: { sprintId: string }
  Burndown: { sprintId: string }
  WrapUp: { sprintId: string }
  /** Without a task id, a new task in the sprint or else in the backlog. */
  TaskEdit: { taskId?: string; sprintId?: string } | undefined
  Backlog: undefined
  Unassigned: undefined
  /** Without a sprint id, into the backlog. */
  Import: { sprintId?: string } | undefined
  /** Without a team id, a new team. */
  TeamDetail: { teamId?: string } | undefined
  TeamCalendar: { teamId: string }
  MemberSchedule: { memberId: string }
  History: { teamId: string }
  Paywall: { reason?: PaywallReason } | undefined
  Privacy: undefined
  NotFound: undefined
}

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>
