import type { ReactNode } from 'react'
import { CalculateSheet } from '@/components/capacity/CalculateSheet'
import { RebalanceSheet } from '@/components/rebalance/RebalanceSheet'
import { ShareSheet } from '@/components/share/ShareSheet'
import { Gone } from '@/components/shared/Gone'
import { BackButton, Page } from '@/components/shared/Page'
import { ChangeDatesSheet } from '@/components/sprints/ChangeDatesSheet'
import { EditSprintSheet } from '@/components/sprints/EditSprintSheet'
import { SprintBoard } from '@/components/sprints/SprintBoard'
import { SprintMenu } from '@/components/sprints/SprintMenu'
import { useLayout } from '@/hooks/useLayout'
import { useSprintSummary } from '@/hooks/useSprintSummary'
import { useIsPro } from '@/hooks/useViewpoint'
import type { ScreenProps } from '@/types/routes'

export function SprintDetailScreen({ route, navigation }: ScreenProps<'SprintDetail'>): ReactNode {
  const { sprintId, sheet } = route.params
  const { twoColumns } = useLayout()
  const isPro = useIsPro()
  const summary = useSprintSummary(sprintId)
  if (!summary) return <Gone what="sprint" />

  const props = { summary, onClose: () => navigation.replaceParams({ sprintId }) }
  return (
    <Page
      leading={<BackButton />}
      actions={<SprintMenu sprint={summary.plan.sprint} />}
      double={twoColumns}
    >
      <SprintBoard key={sprintId} summary={summary} />
      {sheet === 'edit' && <EditSprintSheet {...props} />}
      {sheet === 'dates' && <ChangeDatesSheet {...props} />}
      {sheet === 'calculate' && <CalculateSheet {...props} />}
      {sheet === 'share' && <ShareSheet {...props} />}
      {isPro && (sheet === 'rebalance' || sheet === 'assign') && (
        <RebalanceSheet key={sheet} goal={sheet} {...props} />
      )}
    </Page>
  )
}
