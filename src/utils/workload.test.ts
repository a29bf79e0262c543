import {
  aMember,
  anAllocation,
  aSprint,
  aTask,
  aTeam,
  FREE,
  PRO,
  summaryIn,
  tablesOf,
} from '@test/builders'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { activePlansOf, overviewOf } from './overview'
import { amountText, percentText } from './words'
import { utilizationOf } from './workload'

const base = [aTeam(), aMember('Asha'), aMember('Ben'), aSprint()]
const summary = (edits, viewpoint = PRO) => summaryIn(tablesOf([...base, ...edits]), viewpoint)

describe('utilization', () => {
  it.each([
    [37, 40, '93%', false],
    [23, 40, '58%', false],
    [40.1, 40, '100%', false],
    [40.2, 40, '101%', true],
    [6, 0, '∞', true],
    [0, 0, '0%', false],
  ])('of %d against %d is %s', (load, capacity, shown, isOver) => {
    const { percent, over } = utilizationOf(load, capacity)
    expect([percentText(percent), over]).toEqual([shown, isOver])
  })

  it('rounds as exact arithmetic does, half up', () => {
    const tenths = fc.oneof(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 1, max: 99_990 }))
    const agrees = fc.property(tenths, tenths, (load, capacity) => {
      const exact = (200n * BigInt(load) + BigInt(capacity)) / (2n * BigInt(capacity))
      expect(utilizationOf(load / 10, capacity / 10).percent).toBe(Number(exact))
    })
    fc.assert(agrees, { seed: 1, numRuns: 5000 })
  })
})

describe('load', () => {
  const edits = [
    anAllocation('asha', 3.3, 2),
    aTask('One', 1.1, { assigneeId: 'asha', status: 'done' }),
    aTask('Two', 2.2, { assigneeId: 'asha' }),
    aTask('Nobody’s', 4, { status: 'inProgress' }),
  ]

  it('on Pro adds tasks of every status, in whole tenths', () => {
    expect(summary(edits).workload.people[0]).toMatchObject({ load: 3.3, percent: 100, room: 0 })
  })

  it('on Free is the planned load', () => {
    expect(summary(edits, FREE).workload).toMatchObject({
      planned: 2,
      people: [{ load: 2 }, { load: 0 }],
    })
  })

  it('leaves unassigned work out of everyone’s, and in the totals', () => {
    const { workload, burnedPercent } = summary(edits)
    expect(workload).toMatchObject({ planned: 7.3, unassigned: 4, overCount: 0 })
    expect(burnedPercent).toBe(155)
  })
})

describe('progress', () => {
  const tenDays = aSprint({ startDate: '2027-03-01', endDate: '2027-03-10' })
  const halfway = { ...PRO, today: '2027-03-06' }
  const work = (done, todo) => [
    tenDays,
    aTask('Done', done, { status: 'done' }),
    aTask('Left', todo),
  ]

  it('shows 3 of 8 as 38% done', () => {
    expect(summary(work(3, 5)).donePercent).toBe(38)
  })

  it('is not behind at exactly 20 points, and is just past it', () => {
    expect(summary(work(30, 70), halfway)).toMatchObject({ behind: false, needsAttention: false })
    expect(summary(work(29.9, 70.1), halfway)).toMatchObject({
      donePercent: 30,
      needsAttention: true,
    })
  })

  it('with no estimated work is 0% done and never behind', () => {
    expect(summary(work(0, 0), halfway)).toMatchObject({ donePercent: 0, needsAttention: false })
  })

  it('has no burn without capacity, and caps it at 999%', () => {
    expect(percentText(summary(work(50, 0)).burnedPercent)).toBe('—')
    expect(summary([...work(50, 0), anAllocation('asha', 1)]).burnedPercent).toBe(999)
  })

  it.each([
    ['2027-03-01', 0],
    ['2027-03-06', 50],
    ['2027-03-11', 100],
  ])('on Free goes by time: on %s, %d%%', (today, percent) => {
    expect(summary(work(3, 5), { ...FREE, today })).toMatchObject({
      donePercent: percent,
      burnedPercent: percent,
      byTime: true,
      needsAttention: false,
    })
  })

  it.each([
    ['2027-02-01', false],
    ['2027-03-03', true],
    ['2027-04-01', false],
  ])('needs attention for an overbooked member only while Active (%s)', (today, needed) => {
    expect(summary([anAllocation('asha', 10, 12)], { ...FREE, today }).needsAttention).toBe(needed)
  })
})

describe('the Dashboard', () => {
  function overview(...edits) {
    return overviewOf(activePlansOf(tablesOf([...base, ...edits]), FREE.today), FREE)
  }

  it.each([
    [[2, 2], [40, 20], 75, false],
    [[20, 19], [20, 18], 93, true],
    [[100, 89], [100, 90], 90, true],
    [[100, 89], [100, 89.9], 89, false],
    [[0, 6], [10, 5], 50, true],
  ])('averages capacity and load %j with %j as %d%%', (asha, ben, average, stretched) => {
    expect(overview(anAllocation('asha', ...asha), anAllocation('ben', ...ben))).toMatchObject({
      average,
      stretched,
    })
  })

  it('leaves out sprints that are not Active', () => {
    const edits = [aSprint({ archived: true }), anAllocation('asha', 10, 12)]
    expect(overview(...edits)).toEqual({ average: null, overbooked: [], stretched: false })
  })
})

it('prints units', () => {
  const printed = ['points', 'hours', 'days'].flatMap((unit) => [
    amountText(1, unit),
    amountText(2.5, unit),
  ])
  expect(printed).toEqual(['1 pt', '2.5 pts', '1 h', '2.5 h', '1 day', '2.5 days'])
})
