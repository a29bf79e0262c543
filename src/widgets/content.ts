import { LINK_SCHEME } from '@/constants/widget'
import type { IsoDate } from '@/types/fields'
import type {
  MessageContent,
  SprintContent,
  WidgetContent,
  WidgetSnapshot,
  WidgetSprint,
} from '@/types/widget'
import { localDate } from '@/utils/calendar'
import { rangeText } from '@/utils/dateText'
import { daysLeft } from '@/utils/sprintState'
import { isProAt } from '@/utils/tier'
import { findDisplayedSprint } from '@/utils/widgetSnapshot'

function createMessageContent(message: Omit<MessageContent, 'accessibilityLabel'>): MessageContent {
  return { ...message, accessibilityLabel: `${message.title}. ${message.subtitle}.` }
}

const NO_SPRINT_CONTENT = createMessageContent({
  kind: 'noSprint',
  title: 'No active sprint',
  subtitle: 'Tap to plan one',
  url: `${LINK_SCHEME}://sprints`,
})

export const LOCKED_CONTENT = createMessageContent({
  kind: 'locked',
  title: 'Widgets are part of Pro',
  subtitle: 'Tap to unlock',
  url: `${LINK_SCHEME}://pro?reason=widgets`,
})

/** Displayed when no snapshot is stored, and after the end of a truncated timeline. */
export const NO_DATA_CONTENT = createMessageContent({
  kind: 'noData',
  title: 'Open Loadline',
  subtitle: 'Tap to update',
  url: `${LINK_SCHEME}://`,
})

function createSprintContent(sprint: WidgetSprint, today: IsoDate): SprintContent {
  const dayCount = daysLeft(sprint, today)
  const daysLeftLabel = dayCount === 1 ? 'day left' : 'days left'
  const doneLabel = `${sprint.donePercent}% done`
  return {
    kind: 'sprint',
    title: sprint.name,
    subtitle: `${sprint.teamName} · ${rangeText(sprint, today)}`,
    daysLeft: dayCount,
    daysLeftLabel,
    donePercent: sprint.donePercent,
    doneLabel,
    accessibilityLabel: `${sprint.name}, ${dayCount} ${daysLeftLabel}, ${doneLabel}`,
    url: `${LINK_SCHEME}://sprints/${sprint.id}`,
  }
}

/** Returns the content for `timestamp` (epoch milliseconds), in the device's time zone. */
export function getWidgetContent(
  snapshot: WidgetSnapshot | null,
  timestamp: number,
): WidgetContent {
  if (!snapshot) return NO_DATA_CONTENT
  if (!isProAt(snapshot, timestamp)) return LOCKED_CONTENT
  const today = localDate(timestamp)
  const sprint = findDisplayedSprint(snapshot.sprints, today)
  return sprint ? createSprintContent(sprint, today) : NO_SPRINT_CONTENT
}
