import { expect, test } from 'vitest'
import { parseTable } from '@/utils/import/parseTable'
import { hasUnsavedInput, INITIAL_IMPORT_STATE, reduceImport } from './importState'

const GO_BACK = { type: 'goBack' }
const LOAD_FILE = { type: 'loadTable', result: parseTable('Login'), isPasted: false }
const SET_UNIT = { type: 'setEstimateUnit', unit: 'days' }

const reduceActions = (...actions) => actions.reduce(reduceImport, INITIAL_IMPORT_STATE)

test('a rejected file stays on the first step with its error', () => {
  expect(
    reduceActions({ ...LOAD_FILE, result: { ok: false, message: 'Too large' } }),
  ).toMatchObject({ step: 'source', error: 'Too large', input: null })
})

test('Back from the review of pasted text returns to that text', () => {
  const state = reduceActions(
    { type: 'setPastedText', text: 'Login' },
    { ...LOAD_FILE, isPasted: true },
    GO_BACK,
  )
  expect(state).toMatchObject({ step: 'paste', pastedText: 'Login' })
})

test('Back from an adjustment keeps the choice', () => {
  expect(
    reduceActions(LOAD_FILE, { type: 'openStep', step: 'columns' }, SET_UNIT, GO_BACK),
  ).toMatchObject({
    step: 'review',
    overrides: { estimateUnit: 'days' },
  })
})

test('Back from a review with choices needs confirmation', () => {
  const state = reduceActions(LOAD_FILE, SET_UNIT, GO_BACK)
  expect(state).toMatchObject({ step: 'review', isConfirmingDiscard: true })
  expect(reduceImport(state, { type: 'confirmDiscard' })).toEqual(INITIAL_IMPORT_STATE)
})

test('another estimate column resets the chosen unit', () => {
  const state = reduceActions(LOAD_FILE, SET_UNIT, {
    type: 'setColumn',
    field: 'estimate',
    index: 2,
  })
  expect(state.overrides.estimateUnit).toBeUndefined()
})

test('a file has unsaved input only after a choice', () => {
  expect(
    [reduceActions(LOAD_FILE), reduceActions(LOAD_FILE, SET_UNIT)].map(hasUnsavedInput),
  ).toEqual([false, true])
})
