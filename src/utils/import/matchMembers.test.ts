import { expect, test } from 'vitest'
import { matchMembers, suggestMemberName } from './matchMembers'

function matchNames(names, memberNames) {
  const members = memberNames.map((name) => ({ id: name, name }))
  return Object.fromEntries(matchMembers(names, members))
}

test.each([
  'ASHA RAO',
  'Ásha Rao',
  'Rao, Asha',
  'asha.rao@example.com',
  'arao',
  'asharao',
  'Asha',
  'Asha R.',
])('%s matches Asha Rao', (name) => {
  expect(matchNames([name], ['Asha Rao', 'Ben Rao'])).toEqual({ [name]: 'Asha Rao' })
})

test('a full name and its address both match a member with only a first name', () => {
  expect(matchNames(['Asha Rao', 'asha.rao@example.com'], ['Asha'])).toEqual({
    'Asha Rao': 'Asha',
    'asha.rao@example.com': 'Asha',
  })
})

test.each([
  ['another last name', ['Asha Patel'], ['Asha Rao']],
  ['another initial', ['Member A'], ['Member B']],
  ['a first name that two members share', ['Asha'], ['Asha Rao', 'Asha Patel']],
  ['two names that extend one member', ['Asha Rao', 'Asha Patel'], ['Asha']],
])('nothing matches %s', (_, names, memberNames) => {
  expect(matchNames(names, memberNames)).toEqual({})
})

test('an address suggests a member name', () => {
  expect(suggestMemberName('asha.rao@example.com')).toBe('Asha Rao')
})
