import type { Refusal } from '@/types/plan'
import type { Edit } from '@/types/tables'
import { stageEdits, type Intent, type Staged } from '@/utils/commit/stageEdits'
import { useTables } from './useTables'
import { useViewpoint } from './useViewpoint'

/** What committing these edits would do, kept up to date while a form is open. */
export function usePreview(edits: readonly Edit[], intent?: Intent): Staged | Refusal {
  const tables = useTables((all) => all)
  // Stamps play no part in a preview.
  return stageEdits(tables, edits, { ...useViewpoint(), now: 0, isPreview: true }, intent)
}
