import { expect, it } from 'vitest'
import { getInitials } from './initials'

it.each([
  ['Asha', 'As'],
  ['ana', 'An'],
  ['Alex Chen', 'AC'],
  ['Alex van der kim', 'AK'],
  ['Q', 'Q'],
  ['E\u0301mile', 'E\u0301m'],
  ['山田 太郎', '山太'],
  ['محمد علي', 'مع'],
  ['🦊 Fox', 'Fo'],
  ['🦊🦊', '🦊'],
  ['🇯🇵', '🇯🇵'],
])('getInitials(%j) is %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected)
})
