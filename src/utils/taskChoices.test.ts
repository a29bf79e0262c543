import { describe, expect, it } from 'vitest'
import { createTaskChoices, reduceTaskChoices, resolveTask } from './taskChoices'

const TASK = { id: 'task', estimate: 8, unit: null, source: null, key: null }

function resolveAfter(actions, nextUnit = 'points') {
  return resolveTask(
    actions.reduce(reduceTaskChoices, createTaskChoices(0)),
    TASK,
    'points',
    nextUnit,
  )
}

const typeEstimate = (text) => ({ type: 'setEstimateText', taskId: 'task', unit: 'points', text })

describe('the destination', () => {
  it.each([
    [0, 'nextSprint'],
    [1, 'nextSprint'],
    [2, 'currentSprint'],
  ])('with %d days left defaults to %s', (daysLeft, expected) => {
    expect(createTaskChoices(daysLeft).defaultDestination).toBe(expected)
  })

  it('is the backlog when there is no next sprint', () => {
    expect(resolveAfter([], null).destination).toBe('backlog')
  })

  it('of one task is reset by a choice for all tasks', () => {
    const { destination } = resolveAfter([
      { type: 'setDestination', taskId: 'task', destination: 'currentSprint' },
      { type: 'setAllDestinations', destination: 'backlog' },
    ])
    expect(destination).toBe('backlog')
  })
})

describe('with tasks in the next sprint', () => {
  const ticket = { ...TASK, source: 'Jira', key: 'PAY-2' }
  const resolveWithCopy = (task, choices = createTaskChoices(0)) =>
    resolveTask(choices, task, 'points', 'points', [{ ...task, id: 'copy' }])

  it('a ticket that is already there stays', () => {
    expect(resolveWithCopy(ticket)).toMatchObject({
      destination: 'currentSprint',
      isInNextSprint: true,
    })
  })

  it('a ticket that is already there follows a choice for that task', () => {
    const action = { type: 'setDestination', taskId: 'task', destination: 'backlog' }
    const choices = reduceTaskChoices(createTaskChoices(0), action)
    expect(resolveWithCopy(ticket, choices).destination).toBe('backlog')
  })

  it('a task without a key is carried', () => {
    expect(resolveWithCopy(TASK).destination).toBe('nextSprint')
  })
})

describe('the new estimate', () => {
  it('accepts a decimal comma', () => {
    expect(resolveAfter([typeEstimate(' 2,5 ')]).estimate).toEqual({ ok: true, value: 2.5 })
  })

  it('is the old estimate when the input is cleared', () => {
    expect(resolveAfter([typeEstimate('')]).estimate).toEqual({ ok: true, value: 8 })
  })

  it.each(['-1', 'abc', '1.25', '10000'])('rejects %s', (text) => {
    expect(resolveAfter([typeEstimate(text)]).estimate.ok).toBe(false)
  })

  it('is missing in another unit, even after one was typed in points', () => {
    expect(resolveAfter([typeEstimate('3')], 'hours')).toMatchObject({
      estimateText: '',
      estimate: null,
    })
  })
})
