import type { ReactNode } from 'react'
import { Button } from '@/components/shared/Button'
import { RowCard } from '@/components/shared/Card'
import { Problem } from '@/components/shared/Field'
import { Gone } from '@/components/shared/Gone'
import { LeaveGuard } from '@/components/shared/LeaveGuard'
import { ChoiceRow } from '@/components/shared/ListRow'
import { BackButton, Page, PageScroll } from '@/components/shared/Page'
import { ShiftList } from '@/components/shared/ShiftList'
import { Stack } from '@/components/shared/Stack'
import { isValidDraft } from '@/components/sprints/SprintFields'
import { NextSprintSection } from '@/components/wrapUp/NextSprintSection'
import { ReadOnlyTasksBanner } from '@/components/wrapUp/ReadOnlyTasksBanner'
import { ResultCard } from '@/components/wrapUp/ResultCard'
import { UnfinishedTasksSection } from '@/components/wrapUp/UnfinishedTasksSection'
import { useSprintSummary } from '@/hooks/useSprintSummary'
import { useSubmitWrapUp } from '@/hooks/useSubmitWrapUp'
import { useIsPro } from '@/hooks/useViewpoint'
import { useWrapUpForm } from '@/hooks/useWrapUpForm'
import type { SprintSummary } from '@/types/plan'
import type { ScreenProps } from '@/types/routes'
import type { WrapUp } from '@/utils/edits/wrapUpEdits'
import { counted } from '@/utils/words'

function getSubmitLabel({ nextSprint, carriedTasks, backlogTasks, archive }: WrapUp): string {
  if (nextSprint?.isNew) return 'Create next sprint'
  if (carriedTasks.length > 0) return `Carry over ${counted(carriedTasks.length, 'task')}`
  return nextSprint && backlogTasks.length === 0 && !archive ? 'Open next sprint' : 'Finish wrap-up'
}

function WrapUpPage({ summary }: { summary: SprintSummary }): ReactNode {
  const { plan, state, daysLeft } = summary
  const isPro = useIsPro()
  const form = useWrapUpForm(summary)
  const { wrapUp, missingEstimateCount, preview } = form
  const { nextSprint } = wrapUp
  const { submitWrapUp, isSubmittedRef } = useSubmitWrapUp(wrapUp)
  const isValid = missingEstimateCount === 0 && (!nextSprint || isValidDraft(nextSprint.fields))

  const footer = (
    <Stack fill gap="sm">
      {nextSprint && missingEstimateCount > 0 && (
        <Problem
          text={`${counted(missingEstimateCount, 'task needs', 'tasks need')} an estimate in ${nextSprint.fields.unit}.`}
        />
      )}
      <Button label={getSubmitLabel(wrapUp)} disabled={!isValid} onPress={submitWrapUp} />
    </Stack>
  )
  return (
    <Page
      title={daysLeft > 0 ? 'Plan next sprint' : 'Wrap up'}
      leading={<BackButton />}
      footer={footer}
    >
      <PageScroll>
        <ResultCard summary={summary} />
        <NextSprintSection sourceSprint={plan.sprint} form={form} />
        {isPro ? (
          <UnfinishedTasksSection plan={plan} form={form} />
        ) : (
          <ReadOnlyTasksBanner plan={plan} />
        )}
        {(state === 'active' || state === 'ended') && (
          <RowCard>
            <ChoiceRow
              role="switch"
              title={`Archive ${plan.sprint.name}`}
              detail="It stays in the team’s history."
              checked={wrapUp.archive}
              onChange={(archive) => form.options.change({ archive })}
            />
          </RowCard>
        )}
        {isValid && preview && <ShiftList shifts={preview.shifts} />}
      </PageScroll>
      <LeaveGuard dirty={form.isDirty} finished={isSubmittedRef} />
    </Page>
  )
}

export function WrapUpScreen({ route }: ScreenProps<'WrapUp'>): ReactNode {
  const { sprintId } = route.params
  const summary = useSprintSummary(sprintId)
  return summary ? <WrapUpPage key={sprintId} summary={summary} /> : <Gone what="sprint" />
}
