import type { Sprint } from '@/types/records'
import type { Tables } from '@/types/tables'
import { sprintsOf } from './plans'
import { findLive } from './tables'

/** "Sprint 1", or "Sprint 1 (Checkout)" when another team has a sprint with the same name. */
export function formatSprintName(tables: Tables, { name, teamId }: Sprint): string {
  const team = findLive(tables, 'teams', teamId)
  const isAmbiguous = sprintsOf(tables).some(
    (other) => other.name === name && other.teamId !== teamId,
  )
  return team && isAmbiguous ? `${name} (${team.name})` : name
}
