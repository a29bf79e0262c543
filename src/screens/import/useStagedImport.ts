import { useDeferredValue, useMemo } from 'react'
import { useViewpoint } from '@/hooks/useViewpoint'
import type { Refusal } from '@/types/plan'
import type { Tables } from '@/types/tables'
import { stageEdits, type Staged } from '@/utils/commit/stageEdits'
import { buildImportEdits, type ImportSelection } from '@/utils/import/importEdits'

/** Stages the import without saving it, which gives each person's load before and after. */
export function useStagedImport(tables: Tables, selection: ImportSelection): Staged | Refusal {
  const viewpoint = useViewpoint()
  // Staging thousands of edits takes longer than a frame, so a toggled checkbox renders first.
  const deferredSelection = useDeferredValue(selection)
  return useMemo(() => {
    const createTaskId = (rowNumber: number): string => `row-${rowNumber}`
    const edits = buildImportEdits(tables, deferredSelection, viewpoint.today, createTaskId)
    return stageEdits(tables, edits, { ...viewpoint, now: 0 })
  }, [tables, deferredSelection, viewpoint])
}
