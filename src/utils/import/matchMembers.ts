import type { Member } from '@/types/records'
import { groupBy } from '@/utils/lists'
import { foldText } from '@/utils/words'

type Person = Pick<Member, 'id' | 'name'>

/** Splits a name, a login or the local part of an e-mail address into words. */
function splitName(name: string): string[] {
  return foldText(name)
    .replace(/(.)@.*$/, '$1')
    .replace(/\(.*\)|['’]/g, '')
    .split(/[\s.,_@-]+/)
    .filter((word) => word !== '')
}

/** "Rao, Asha" and "asha.rao@example.com" have the same canonical name. */
function getCanonicalName(words: readonly string[]): string {
  return [...words].sort().join(' ')
}

/** Whether `short` abbreviates `full`, as "Asha", "Asha R", "arao" and "asharao" do "Asha Rao". */
function isAbbreviation(short: readonly string[], full: readonly string[]): boolean {
  const [first = '', ...rest] = full
  const last = rest.at(-1)
  const logins = last ? [full.join(''), first + last, first.charAt(0) + last] : []
  if (logins.includes(short.join(' '))) return true

  const unmatchedShort = short.filter((word) => !full.includes(word))
  const unmatchedFull = full.filter((word) => !short.includes(word))
  const sharesWord = short.some((word) => word.length > 1 && full.includes(word))
  return (
    sharesWord &&
    unmatchedShort.every((initial) => unmatchedFull.some((word) => word.charAt(0) === initial))
  )
}

/** Returns the member id for each of `names` that identifies exactly one member. */
export function matchMembers(
  names: readonly string[],
  members: readonly Person[],
): Map<string, string> {
  const candidates = members.map((member) => ({ ...member, words: splitName(member.name) }))
  const matches = names.flatMap((name) => {
    const words = splitName(name)
    const canonicalName = getCanonicalName(words)
    const identical = candidates.filter((member) => member.name === name)
    const equivalent = candidates.filter(
      (member) => words.length > 0 && getCanonicalName(member.words) === canonicalName,
    )
    const abbreviated = candidates.filter(
      (member) => isAbbreviation(member.words, words) || isAbbreviation(words, member.words),
    )
    const closest = [identical, equivalent, abbreviated].find((list) => list.length > 0)
    const [member, another] = closest ?? []
    if (!member || another) return []
    return { name, canonicalName, memberId: member.id, isExact: closest !== abbreviated }
  })

  // "Asha Rao" and "Asha Patel" both extend the member "Asha", so neither of them identifies her.
  const unambiguous = [...groupBy(matches, ({ memberId }) => memberId).values()].flatMap(
    (group) => {
      const isOnePerson = new Set(group.map(({ canonicalName }) => canonicalName)).size === 1
      return isOnePerson ? group : group.filter(({ isExact }) => isExact)
    },
  )
  return new Map(unambiguous.map(({ name, memberId }) => [name, memberId]))
}

/** Returns the member name for an assignee: "asha.rao@example.com" becomes "Asha Rao". */
export function suggestMemberName(assignee: string): string {
  const localPart = /^([^\s@]+)@\S+$/.exec(assignee)?.[1] ?? ''
  const words = localPart.split(/[._-]/).filter((word) => word !== '')
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ') || assignee
}
