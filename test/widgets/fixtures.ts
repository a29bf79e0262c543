import { expect } from 'vitest'
import { createWidgetSnapshot } from '@/utils/widgetSnapshot'
import { aSprint, aTask, aTeam, FREE, PRO, tablesOf } from '../builders'

/** Returns the epoch milliseconds of a date and time in the process's time zone. */
export function parseLocalTime(dateTime) {
  return new Date(dateTime).getTime()
}

/** Returns the snapshot that a Pro user with these edits publishes on 3 March 2027. */
export function createProSnapshot(edits, expiresAt = null) {
  return createWidgetSnapshot(tablesOf([aTeam(), ...edits]), PRO, expiresAt)
}

/** Sprint 1 runs from 1 to 12 March, and 3 of its 8 points are done. */
export const ACTIVE_SPRINT_EDITS = [
  aSprint(),
  aTask('Refunds', 3, { status: 'done' }),
  aTask('Receipts', 5, { id: 'receipts' }),
]

export const ACTIVE_SNAPSHOT = createProSnapshot(ACTIVE_SPRINT_EDITS)

/** The texts that each size must render for ACTIVE_SNAPSHOT. The date format depends on the locale. */
export const SMALL_TEXTS = ['Sprint 1', '10', 'days left', '38% done']
export const MEDIUM_TEXTS = [
  'Sprint 1',
  expect.stringMatching(/^Checkout · .*12/),
  '10',
  'days left',
  '38% done',
]

/** The states without a sprint, with the text and link that both platforms must render. */
export const MESSAGE_STATES = [
  {
    state: 'no active sprint',
    snapshot: createProSnapshot([]),
    expectedTexts: ['No active sprint', 'Tap to plan one'],
    expectedUrl: 'loadline://sprints',
  },
  {
    state: 'no Pro',
    snapshot: createWidgetSnapshot(tablesOf([aTeam(), aSprint()]), FREE, null),
    expectedTexts: ['Widgets are part of Pro', 'Tap to unlock'],
    expectedUrl: 'loadline://pro?reason=widgets',
  },
]
