import { expect, test } from 'vitest'
import { readMembers } from './readMembers'

const readNames = (text) => readMembers(text, []).value.members.map(({ name }) => name)

test.each([
  ['commas', 'Asha Rao, Backend\nBen'],
  ['tabs and CRLF', 'Asha Rao\tBackend\r\n\r\nBen\t\r\n'],
  ['semicolons and quotes', '"Asha Rao"; "Backend"\n"Ben";""\n;'],
  ['bullets and dashes', '• Asha Rao – Backend\n• Ben'],
  ['numbers and brackets', '1. Asha Rao (Backend)\n2. Ben'],
  ['a colon', 'Asha Rao: Backend\nBen'],
  ['an address column', 'Asha Rao,a@example.com,Backend\nBen,b@example.com'],
  [
    'a header in another order',
    'Our team\n\nRole,Email,Name\nBackend,a@example.com,Asha Rao\n-,,Ben',
  ],
  ['first and last names', 'Last name\tFirst name\tJob title\nRao\tAsha\tBackend\n\tBen\t'],
])('reads names and roles with %s', (_, text) => {
  expect(readMembers(text, []).value).toEqual({
    members: [
      { name: 'Asha Rao', role: 'Backend' },
      { name: 'Ben', role: 'Team member' },
    ],
    skipped: [],
  })
})

test('a heading above pasted cells is not a name', () => {
  expect(readNames('Our team\n\nAsha\tBackend\nBen\tiOS')).toEqual(['Asha', 'Ben'])
})

test('a role may contain a comma', () => {
  expect(readMembers('Asha (Lead, Payments)', []).value.members).toEqual([
    { name: 'Asha', role: 'Lead, Payments' },
  ])
})

test('one line with three or more names is a list of names', () => {
  expect(readNames('Asha, Jean-Luc, Carla')).toEqual(['Asha', 'Jean-Luc', 'Carla'])
})

test('the recipients of an e-mail are a list of names', () => {
  expect(readNames('"Rao, Asha" <a@example.com>; Ben <b@example.com>')).toEqual([
    'Rao, Asha',
    'Ben',
  ])
})

test.each([
  ['a member of the team', 'ASHA', 'Already on the team'],
  ['a repeated name', 'ben', 'Listed twice'],
  ['a long name', 'x'.repeat(61), 'A name can have at most 60 characters.'],
  ['a long role', `Carla, ${'x'.repeat(41)}`, 'A role can have at most 40 characters.'],
])('skips %s with the reason', (_, line, reason) => {
  expect(readMembers(`Ben\n${line}`, ['Asha']).value).toMatchObject({
    members: [{ name: 'Ben' }],
    skipped: [{ row: 2, reason }],
  })
})

test('rejects more than 500 names', () => {
  expect(readMembers('Asha\n'.repeat(501), []).message).toBe('Paste at most 500 names at a time.')
})
