import type { ReactNode } from 'react'
import { Button } from '@/components/shared/Button'
import { Sheet } from '@/components/shared/Sheet'
import type { SprintSheetProps } from '@/components/sprints/sprintSheet'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useMissingCapacities } from '@/hooks/useMissingCapacities'
import { usePlannedLoadConversion } from '@/hooks/usePlannedLoadConversion'
import { useRebalance } from '@/hooks/useRebalance'
import { useToday } from '@/hooks/useViewpoint'
import { countMoves, type BalanceGoal } from '@/utils/balance/proposal'
import { formatApplyLabel } from '@/utils/balance/proposalText'
import { hasTasks } from '@/utils/commit/guards'
import { isFinished } from '@/utils/sprintState'
import { Headline } from './Headline'
import { MissingCapacities } from './MissingCapacities'
import { ProposalPreview } from './ProposalPreview'

const TITLES: Record<BalanceGoal, string> = { rebalance: 'Rebalance', assign: 'Assign the rest' }

type Props = SprintSheetProps & { goal: BalanceGoal }

/** Asks for missing capacities, then previews and applies a proposal for `goal`. */
export function RebalanceSheet({ summary, goal, onClose }: Props): ReactNode {
  const { sprint } = summary.plan
  const isSprintFinished = isFinished(sprint, useToday())
  const navigation = useAppNavigation()
  const needsTasks = !hasTasks(summary.plan)
  const convertPlannedLoad = usePlannedLoadConversion(summary)
  const capacityForm = useMissingCapacities(summary)
  const needsCapacities = capacityForm.missingCount > 0
  const rebalance = useRebalance(summary, {
    goal,
    isEnabled: !isSprintFinished && !needsTasks && !needsCapacities,
  })
  const { proposal } = rebalance

  // Every branch returns a Sheet at the root, so the modal stays mounted from step to step.
  const sheetProps = { title: TITLES[goal], onClose }
  const closeFooter = <Button label="Done" kind="secondary" grow onPress={onClose} />
  const renderFooter = (primaryButton: ReactNode): ReactNode => (
    <>
      <Button label="Cancel" kind="secondary" onPress={onClose} />
      {primaryButton}
    </>
  )

  if (isSprintFinished) {
    return (
      <Sheet {...sheetProps} footer={closeFooter}>
        <Headline
          title="This sprint is over"
          detail="Work can be moved this way only in an Active or Upcoming sprint."
        />
      </Sheet>
    )
  }

  if (needsTasks) {
    const openImport = (): void => {
      onClose()
      navigation.navigate('Import', { sprintId: sprint.id })
    }
    return (
      <Sheet
        {...sheetProps}
        footer={renderFooter(<Button label="Import tasks" grow onPress={openImport} />)}
      >
        <Headline
          title="This sprint needs tasks first"
          detail={
            convertPlannedLoad
              ? 'On Pro, load comes from tasks. Import yours, or start with one task for each planned load.'
              : 'On Pro, load comes from tasks. Add some, or import them from your tracker.'
          }
        />
        {convertPlannedLoad && (
          <Button
            label="Turn planned load into tasks"
            kind="secondary"
            onPress={convertPlannedLoad}
          />
        )}
      </Sheet>
    )
  }

  if (needsCapacities) {
    const continueButton = <Button label="Continue" grow onPress={capacityForm.submit} />
    return (
      <Sheet {...sheetProps} dirty={capacityForm.isDirty} footer={renderFooter(continueButton)}>
        <MissingCapacities form={capacityForm} unit={sprint.unit} />
      </Sheet>
    )
  }

  const applyButton = (
    <Button
      label={proposal ? formatApplyLabel(proposal) : 'Apply'}
      grow
      busy={rebalance.isSearching}
      disabled={!rebalance.canApply}
      onPress={() => {
        if (rebalance.applyProposal()) onClose()
      }}
    />
  )
  const hasNoMoves = proposal !== null && countMoves(proposal) === 0
  return (
    <Sheet {...sheetProps} footer={hasNoMoves ? closeFooter : renderFooter(applyButton)}>
      {proposal ? (
        <ProposalPreview proposal={proposal} rebalance={rebalance} onClose={onClose} />
      ) : (
        <Headline title="Finding the best plan…" detail="Nothing changes until you apply it." />
      )}
    </Sheet>
  )
}
