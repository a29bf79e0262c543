import { expect, test } from 'vitest'
import {
  FIRST_DATE,
  LAST_DATE,
  MAX_AMOUNT,
  MAX_NAME_LENGTH,
  MAX_ROLE_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/constants/limits'
import { STATUSES, THEMES, UNITS } from '@/types/fields'
import { parseStored } from '@/utils/validate'
import { buildStub, SAMPLE_RECORDS } from '../sync/sampleRecords'
import { createOwner } from './rulesClient'

// Each list has values on both sides of a field's limits.

/** One to four UTF-8 bytes each. The last two are outside the BMP. */
const CHARACTERS = ['a', 'é', '語', '🚀', '𠮷']

function buildTexts(maxLength) {
  const atLimit = CHARACTERS.map((character) => character.repeat(maxLength))
  const overLimit = ['a', '🚀'].map((character) => character.repeat(maxLength + 1))
  return [...atLimit, ...overLimit, '', 'a\n\r\t\0\u2028b', '👩‍👩‍👧 مرحبا e\u0301', null]
}

const NAMES = buildTexts(MAX_NAME_LENGTH)
const TITLES = buildTexts(MAX_TITLE_LENGTH)
const IDS = ['a', 'A_b-9', 'a'.repeat(64), 'a'.repeat(65), '', '-a', 'a/b', 'a\n', null]
const AMOUNTS = [-0.1, 0, 0.1, MAX_AMOUNT, MAX_AMOUNT + 0.1, NaN, Infinity, '1', null]
const PERCENTS = [0.9, 1, 62.5, 100, 100.1]
const TIMES = [-1, 0, 1.5, Number.MAX_SAFE_INTEGER]
const DATES = ['1999-12-31', FIRST_DATE, '2028-02-29', LAST_DATE, '2100-01-01', '2027-13-01', null]
const END_DATES = ['2027-02-28', '2027-03-04', '2028-02-29', '2027-3-9']
const WORKDAYS = [[], [7], [1, 1], [1, 2, 3, 4, 5, 6, 7], [0], [8], Array(8).fill(1), null]
const FLAGS = [true, false, 0, null]
const UNIT_VALUES = [...UNITS, 'weeks', null]

const VALUES = {
  teams: {
    name: NAMES,
    createdAt: TIMES,
    updatedAt: TIMES,
    workdays: WORKDAYS,
    hoursPerDay: [0, 0.1, 24, 24.1],
    pointsPerDay: [0, 1 / 3, MAX_AMOUNT, MAX_AMOUNT + 1, null],
    focusPercent: PERCENTS,
  },
  members: {
    name: NAMES,
    role: buildTexts(MAX_ROLE_LENGTH),
    sortIndex: [-1, 0, 0.5, Number.MAX_SAFE_INTEGER],
    personId: IDS,
    workdays: WORKDAYS,
    dayPercent: PERCENTS,
    sharePercent: PERCENTS,
  },
  sprints: { name: NAMES, teamId: IDS, endDate: END_DATES, unit: UNIT_VALUES, calculated: FLAGS },
  allocations: { capacity: AMOUNTS, plannedLoad: AMOUNTS, calculated: FLAGS },
  tasks: {
    sprintId: IDS,
    assigneeId: IDS,
    title: TITLES,
    estimate: AMOUNTS,
    status: [...STATUSES, 'blocked'],
    unit: UNIT_VALUES,
    sortIndex: [-1.25, 0, 1e300, Infinity, NaN],
    doneOn: DATES,
    source: NAMES,
    key: TITLES,
  },
  holidays: { name: NAMES, date: DATES, exemptMemberIds: [[], Array(500).fill('asha'), null] },
  timeOff: { endDate: END_DATES, halfDay: FLAGS },
  sprintResults: {
    basis: ['', 'a'.repeat(120), 'a'.repeat(121), null],
    members: [[], null],
  },
  carriedTasks: { taskId: IDS, assigneeId: IDS, estimate: AMOUNTS, status: [...STATUSES, null] },
  settings: { defaultUnit: UNIT_VALUES, theme: [...THEMES, 'sepia'], hideArchived: FLAGS },
}

const CASES = Object.entries(VALUES).flatMap(([name, fields]) =>
  Object.entries(fields).map(([field, values]) => [name, field, values]),
)

async function isAllowed(write) {
  try {
    await write
    return true
  } catch (error) {
    if (error.code === 'permission-denied') return false
    throw error
  }
}

test.each(CASES)('the rules and the schema agree on %s.%s', async (name, field, values) => {
  const owner = createOwner()
  for (const [index, value] of values.entries()) {
    const record = { ...SAMPLE_RECORDS[name], updatedAt: index, [field]: value }
    const expected = parseStored(name, record).ok
    expect(await isAllowed(owner.writeRecord(name, record)), `value ${value}`).toBe(expected)
  }
})

test.each(IDS)(
  'the rules and the schema agree on a stub with the personId %j',
  async (personId) => {
    const stub = { ...buildStub(SAMPLE_RECORDS.members), personId }
    const expected = parseStored('members', stub).ok
    expect(await isAllowed(createOwner().writeRecord('members', stub))).toBe(expected)
  },
)
