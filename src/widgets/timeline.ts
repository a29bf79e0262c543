import { MAX_TIMELINE_ENTRIES } from '@/constants/widget'
import type { WidgetContent, WidgetSnapshot } from '@/types/widget'
import { addDays, localDate, localMidnight } from '@/utils/calendar'
import { isProAt } from '@/utils/tier'
import { findDisplayedSprint } from '@/utils/widgetSnapshot'
import { getWidgetContent, LOCKED_CONTENT, NO_DATA_CONTENT } from './content'

/** `content` is displayed from `timestamp` (epoch milliseconds) until the next entry's. */
export type TimelineEntry = { timestamp: number; content: WidgetContent }

/** Returns the next midnight during a sprint, else the start of the next sprint, else Infinity. */
function getNextChangeTime({ sprints }: WidgetSnapshot, timestamp: number): number {
  const today = localDate(timestamp)
  if (findDisplayedSprint(sprints, today)) return localMidnight(addDays(today, 1))
  const nextSprint = sprints.find((sprint) => sprint.startDate > today)
  return nextSprint ? localMidnight(nextSprint.startDate) : Infinity
}

/** Returns an entry for `now` and for each later change. The last entry is displayed indefinitely. */
export function buildTimeline(snapshot: WidgetSnapshot, now: number): TimelineEntry[] {
  if (!isProAt(snapshot, now)) return [{ timestamp: now, content: LOCKED_CONTENT }]

  const expiresAt = snapshot.expiresAt ?? Infinity
  const entries: TimelineEntry[] = []
  let timestamp = now
  while (timestamp < expiresAt && entries.length < MAX_TIMELINE_ENTRIES) {
    entries.push({ timestamp, content: getWidgetContent(snapshot, timestamp) })
    timestamp = getNextChangeTime(snapshot, timestamp)
  }

  const isTruncated = timestamp < expiresAt
  if (isTruncated) entries.push({ timestamp, content: NO_DATA_CONTENT })
  if (Number.isFinite(expiresAt)) entries.push({ timestamp: expiresAt, content: LOCKED_CONTENT })
  return entries
}
