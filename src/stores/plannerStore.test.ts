import { aMember, anAllocation, aSprint, aTask, aTeam, NOW } from '@test/builders'
import { launch, settle } from '@test/fakeDevice'
import { describe, expect, it } from 'vitest'
import { deletion, edit, settingsEdit } from '@/utils/edits/recordEdits'
import { sprintsOf } from '@/utils/plans'
import { findLive } from '@/utils/tables'

const base = [
  aTeam(),
  aMember('Asha'),
  aMember('Ben'),
  aSprint(),
  anAllocation('asha', 30),
  anAllocation('ben', 10),
]

describe('a commit', () => {
  it('survives a restart', async () => {
    const { commit, device } = await launch()
    commit(base)
    await settle()
    expect(sprintsOf((await launch({ device })).tables())).toMatchObject([{ name: 'Sprint 1' }])
  })

  it('saves all of its edits or none', async () => {
    const { commit, tables } = await launch({ edits: base })
    const before = tables()
    const outcome = commit([
      edit('teams', 'team', { name: 'New' }),
      edit('sprints', 'sprint', { endDate: '2027-02-01' }),
    ])
    expect(outcome).toMatchObject({
      ok: false,
      message: 'The end date must be on or after the start date.',
    })
    expect(tables()).toBe(before)
  })

  it('writes nothing when nothing changes', async () => {
    const { commit, tables } = await launch({ edits: base })
    const before = tables()
    commit([
      edit('teams', 'team', { name: ' Checkout ', workdays: [1, 2, 3, 4, 5] }),
      settingsEdit({ theme: 'system' }),
    ])
    expect(tables()).toBe(before)
  })

  it('stamps later than before, even when the clock has gone back', async () => {
    const { commit, tables, device } = await launch({ edits: base })
    device.time -= 60_000
    commit([edit('teams', 'team', { name: 'New' })])
    expect(findLive(tables(), 'teams', 'team').updatedAt).toBe(NOW + 1)
  })

  it('is undone without undoing a later change to another field', async () => {
    const { commit, tables } = await launch({ edits: base })
    const { undo } = commit([edit('members', 'asha', { name: 'Aisha' })])
    commit([edit('members', 'asha', { role: 'Lead' })])
    undo()
    expect(findLive(tables(), 'members', 'asha')).toMatchObject({ name: 'Asha', role: 'Lead' })
  })

  it('that created an allocation is undone without losing a figure typed since', async () => {
    const { commit, tables } = await launch({ edits: [aTeam(), aMember('Asha'), aSprint()] })
    const created = anAllocation('asha', 30)
    const { undo } = commit([created])
    commit([edit('allocations', created.id, { plannedLoad: 5 })])
    undo()
    expect(findLive(tables(), 'allocations', created.id)).toMatchObject({
      capacity: 0,
      calculated: null,
      plannedLoad: 5,
    })
  })

  it.each([{ unit: 'hours' }, { teamId: 'ops' }])(
    'cannot set %j on a sprint with tasks',
    async (fields) => {
      const { commit } = await launch({
        edits: [...base, aTeam({ id: 'ops' }), aTask('One', 1)],
        pro: true,
      })
      expect(commit([edit('sprints', 'sprint', fields)]).message).toMatch(/cannot change/)
    },
  )
})

describe('on Free', () => {
  const full = [...base, aSprint({ id: 'old', archived: true }), aTask('Kept', 1, { id: 'kept' })]

  it.each([
    ['sprints', aSprint({ id: 'third' })],
    ['teams', aTeam({ id: 'second' })],
    ['tasks', aTask('New', 1)],
    ['tasks', edit('tasks', 'kept', { status: 'done' })],
    ['tasks', deletion('tasks', 'kept')],
  ])('the store itself refuses more %s', async (paywall, change) => {
    const { commit } = await launch({ edits: full })
    expect(commit([change])).toMatchObject({ ok: false, paywall })
  })

  it('one commit cannot jump the limit', async () => {
    const { commit } = await launch({ edits: base })
    expect(commit([aSprint({ id: 'second' }), aSprint({ id: 'third' })])).toMatchObject({
      paywall: 'sprints',
    })
  })

  it('deleting a sprint makes room, and Undo cannot then pass the limit', async () => {
    const { commit, tables } = await launch({ edits: full })
    const { undo } = commit([deletion('sprints', 'old')])
    expect(commit([aSprint({ id: 'third' })]).ok).toBe(true)
    undo()
    expect(sprintsOf(tables())).toHaveLength(2)
  })

  it('sprints past the limit stay editable, and deleting one can be undone', async () => {
    const { commit, tables } = await launch({ edits: [...full, aSprint({ id: 'third' })] })
    expect(commit([edit('sprints', 'third', { name: 'Renamed' })]).ok).toBe(true)
    commit([deletion('sprints', 'third')]).undo()
    expect(sprintsOf(tables())).toHaveLength(3)
  })
})

describe('the over-capacity toast', () => {
  async function warningsFor(...commits) {
    const { commit, stores, device } = await launch({ edits: base })
    const messages = commits.map((edits) => {
      if (edits === 'dismiss') stores.notices.getState().warn(null)
      else commit(edits)
      return stores.notices.getState().warning?.message
    })
    return { messages, buzzes: device.buzzes }
  }
  const asha = (capacity, load) => [anAllocation('asha', capacity, load)]

  it('names the member and the excess, with a haptic', async () => {
    expect(await warningsFor(asha(30, 30), asha(30, 36), asha(0, 7))).toEqual({
      messages: [
        undefined,
        'Asha is at 120% — over by 6 pts',
        'Asha has no capacity — over by 7 pts',
      ],
      buzzes: 2,
    })
  })

  it('stays quiet when an edit leaves someone less over', async () => {
    const { messages, buzzes } = await warningsFor(asha(30, 36), 'dismiss', asha(30, 33))
    expect([messages.at(-1), buzzes]).toEqual([undefined, 1])
  })

  it('never shows a figure that is out of date', async () => {
    const { messages } = await warningsFor(asha(1, 12), asha(10, 12), asha(100, 12))
    expect(messages.slice(1)).toEqual(['Asha is at 120% — over by 2 pts', undefined])
  })

  it.each([
    ['is not shown for a restored Ended sprint', '2027-03-02', undefined],
    ['is shown for a restored Active sprint', '2027-03-12', 'Asha is at 120% — over by 6 pts'],
  ])('%s', async (_, endDate, expectedMessage) => {
    const { commit, stores } = await launch()
    commit([aTeam(), aMember('Asha'), aSprint({ endDate }), ...asha(30, 36)], { intent: 'restore' })
    expect(stores.notices.getState().warning?.message).toBe(expectedMessage)
  })

  it('is one toast for several members', async () => {
    expect(await warningsFor([...asha(30, 31), anAllocation('ben', 10, 11)])).toEqual({
      messages: ['Asha and Ben are over capacity'],
      buzzes: 1,
    })
  })
})

it('undoes consecutive deletions one by one', async () => {
  const { commit, stores, tables } = await launch({ edits: base })
  commit([deletion('members', 'asha')], { undoable: 'Asha deleted' })
  commit([deletion('members', 'ben')], { undoable: 'Ben deleted' })
  for (const memberId of ['ben', 'asha']) {
    expect(findLive(tables(), 'members', memberId)).toBeNull()
    stores.notices.getState().notice.action.run()
    expect(findLive(tables(), 'members', memberId)).not.toBeNull()
  }
})
