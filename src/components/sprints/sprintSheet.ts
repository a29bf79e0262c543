import type { SprintSummary } from '@/types/plan'

/** What every sheet of Sprint Detail is given. */
export type SprintSheetProps = { summary: SprintSummary; onClose: () => void }
