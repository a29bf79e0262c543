import type { LinkingOptions } from '@react-navigation/native'
import { Linking } from 'react-native'
import type { StackRoutes } from '@/types/routes'
import type { TabName } from './tabs'

export type PageName = Exclude<keyof StackRoutes, 'Tabs'>

/** Each screen above the tabs: its link, its window title, and the tab that it belongs under. */
export const PAGES: Record<PageName, { path: string; title: string; tab?: TabName }> = {
  SprintDetail: { path: 'sprints/:sprintId', title: 'Sprint', tab: 'Sprints' },
  Availability: { path: 'sprints/:sprintId/availability', title: 'Availability', tab: 'Sprints' },
  Burndown: { path: 'sprints/:sprintId/burndown', title: 'Burndown', tab: 'Sprints' },
  WrapUp: { path: 'sprints/:sprintId/wrap-up', title: 'Wrap up', tab: 'Sprints' },
  TaskEdit: { path: 'task/:taskId?', title: 'Task', tab: 'Sprints' },
  Backlog: { path: 'backlog', title: 'Backlog', tab: 'Sprints' },
  Unassigned: { path: 'unassigned', title: 'Unassigned', tab: 'Dashboard' },
  Import: { path: 'import', title: 'Import', tab: 'Sprints' },
  TeamDetail: { path: 'team/:teamId?', title: 'Team', tab: 'Teams' },
  TeamCalendar: { path: 'team/:teamId/calendar', title: 'Calendar', tab: 'Teams' },
  MemberSchedule: { path: 'member/:memberId', title: 'Schedule', tab: 'Teams' },
  History: { path: 'team/:teamId/history', title: 'History', tab: 'Teams' },
  Paywall: { path: 'pro', title: 'Pro' },
  Privacy: { path: 'privacy', title: 'Your data', tab: 'Settings' },
  NotFound: { path: '*', title: 'Not found' },
}

export const PAGE_NAMES = Object.keys(PAGES) as PageName[]

export const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: ['loadline://'],
  // The default has a 150 ms timeout, which drops a widget's URL on a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // A link always opens on top of the tabs, so there is a way back.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Dashboard: '', Sprints: 'sprints', Teams: 'teams', Settings: 'settings' },
      },
      ...Object.fromEntries(PAGE_NAMES.map((name) => [name, PAGES[name].path])),
    },
  },
}
