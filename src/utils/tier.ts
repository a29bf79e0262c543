import { FREE_SPRINTS, FREE_TEAMS } from '@/constants/limits'
import type { Entitlement } from '@/types/billing'
import type { PaywallReason } from '@/types/plan'
import type { Tables } from '@/types/tables'
import { sprintsOf, teamsOf } from './plans'
import { counted } from './words'

export const PAYWALL_REASONS: Record<PaywallReason, string> = {
  sprints: `Free includes ${counted(FREE_SPRINTS, 'sprint')}, archived ones too. Pro has no limit.`,
  teams: `Free includes ${counted(FREE_TEAMS, 'team')}. Pro has no limit.`,
  tasks: 'Adding and editing tasks is part of Pro.',
  import: 'Importing tasks is part of Pro.',
  rebalance: 'Rebalancing a sprint is part of Pro.',
  insights: 'The burndown, velocity and the reality check are part of Pro.',
  widgets: 'Home-screen widgets are part of Pro.',
}

export function isProAt(
  entitlement: Pick<Entitlement, 'isPro' | 'expiresAt'>,
  now: number,
): boolean {
  return entitlement.isPro && (entitlement.expiresAt === null || now < entitlement.expiresAt)
}

const FREE_LIMITS = [
  { reason: 'teams', most: FREE_TEAMS, list: teamsOf },
  { reason: 'sprints', most: FREE_SPRINTS, list: sprintsOf },
] as const

/** Whether the next use of a feature takes Pro. */
export function takesPro(tables: Tables, reason: PaywallReason): boolean {
  const limit = FREE_LIMITS.find((candidate) => candidate.reason === reason)
  return !limit || limit.list(tables).length >= limit.most
}

/** The Free limit that a change passes, or goes further past. */
export function limitPassed(before: Tables, after: Tables): PaywallReason | null {
  const passed = FREE_LIMITS.find(
    ({ most, list }) => list(after).length > Math.max(most, list(before).length),
  )
  return passed?.reason ?? null
}
