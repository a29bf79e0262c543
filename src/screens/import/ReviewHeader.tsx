import CircleDot from 'lucide-react-native/icons/circle-dot'
import Columns3 from 'lucide-react-native/icons/columns-3'
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import UsersRound from 'lucide-react-native/icons/users-round'
import type { ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { Button } from '@/components/shared/Button'
import { RowCard } from '@/components/shared/Card'
import { ChoiceRow, ListRow } from '@/components/shared/ListRow'
import { SelectField } from '@/components/shared/OptionSheet'
import { usePlanner } from '@/hooks/usePlanner'
import { getColumnName } from '@/utils/import/columns'
import { isRetitled } from '@/utils/import/describeChange'
import { buildNewMemberChoices, listNewAssignees } from '@/utils/import/people'
import type { ImportReview } from '@/utils/import/review'
import { formatCounts } from '@/utils/import/summarizeImport'
import type { TaskTable } from '@/utils/import/types'
import { counted, listText } from '@/utils/words'
import type { StepProps } from './StepPage'

type Props = StepProps & { review: ImportReview }

export function FileSprintField({ review, dispatch }: Props): ReactNode {
  const { fileSprints, fileSprint, reading, changes } = review
  if (fileSprints.length < 2) return null
  const omittedCount = reading.tasks.length - changes.length
  return (
    <SelectField<string | null>
      label="Sprint in the file"
      hint={omittedCount > 0 ? `This leaves out ${counted(omittedCount, 'other task')}.` : null}
      options={[
        { value: null, title: 'Every row', detail: counted(reading.tasks.length, 'task') },
        ...fileSprints.map(({ name, tasks }) => ({
          value: name,
          title: name || 'No sprint',
          detail: counted(tasks.length, 'task'),
        })),
      ]}
      value={fileSprint}
      onChange={(name) => dispatch({ type: 'setFileSprint', name })}
    />
  )
}

/** Rendered only when the file would reassign a task or move one out of the backlog. */
export function KeepPlanSwitch({
  review,
  keepsPlan,
  dispatch,
}: Props & { keepsPlan: boolean }): ReactNode {
  const conflictCount = review.changes.filter(({ conflictsWithPlan }) => conflictsWithPlan).length
  if (conflictCount === 0) return null
  return (
    <RowCard>
      <ChoiceRow
        role="switch"
        title="Keep my assignees and backlog moves"
        detail={`The file differs on ${counted(conflictCount, 'task')}. Statuses and estimates update either way.`}
        checked={keepsPlan}
        onChange={(isChecked) => dispatch({ type: 'setKeepsPlan', keepsPlan: isChecked })}
      />
    </RowCard>
  )
}

/** What needs the planner's decision before the import. */
export function ReviewBanners({ review, dispatch }: Props): ReactNode {
  const { newId } = usePlanner()
  const [team, anotherTeam] = review.teams
  const unmatchedNames = review.people
    .filter(({ choice }) => choice === null)
    .map(({ name }) => name)
  const retitledCount = review.changes.filter(isRetitled).length
  const openColumns = (): void => dispatch({ type: 'openStep', step: 'columns' })
  const addToTeam = (teamId: string): void =>
    dispatch({
      type: 'mapPeople',
      choices: buildNewMemberChoices(unmatchedNames, teamId, review.people, newId),
    })

  return (
    <>
      {review.mapping.columns.title.length === 0 && (
        <Banner
          tone="over"
          title="No column of titles was found"
          detail="Choose the one that holds them."
          onPress={openColumns}
        />
      )}
      {review.hasUnitMismatch && (
        <Banner
          tone="caution"
          title={`The estimates are ${review.unit === 'points' ? 'time' : 'points'}, and this sprint is in ${review.unit}`}
          detail="One is never converted to the other, so the tasks come without estimates."
          onPress={openColumns}
        />
      )}
      {retitledCount > 0 && (
        <Banner
          tone="caution"
          title={`${counted(retitledCount, 'known ticket has', 'known tickets have')} a new title`}
          detail="Check under Changed that it is still the same work."
        />
      )}
      {unmatchedNames.length > 0 && team && (
        <Banner
          tone="info"
          icon={UserRoundPlus}
          title={`${counted(unmatchedNames.length, 'name matches', 'names match')} no member`}
          detail={listText(unmatchedNames)}
        >
          {!anotherTeam && (
            <Button
              label="Add to the team"
              kind="secondary"
              small
              grow
              onPress={() => addToTeam(team.id)}
            />
          )}
          <Button
            label="Match names"
            kind="secondary"
            small
            grow
            onPress={() => dispatch({ type: 'openStep', step: 'people' })}
          />
        </Banner>
      )}
    </>
  )
}

/** How the file was read. Each row opens the step that changes it. */
export function AdjustmentRows({
  review,
  table,
  dispatch,
}: Props & { table: TaskTable }): ReactNode {
  const { people, mapping } = review
  const { statusValues } = review.reading
  const [estimateColumn] = mapping.columns.estimate
  const unknownCount = statusValues.filter(({ isRecognized }) => !isRecognized).length
  return (
    <RowCard>
      <ListRow
        icon={Columns3}
        title="Columns"
        detail={
          estimateColumn === undefined
            ? 'No estimates were found'
            : `Estimates from “${getColumnName(table, estimateColumn)}”, in ${mapping.estimateUnit}`
        }
        detailColour={estimateColumn === undefined ? 'ended' : 'muted'}
        onPress={() => dispatch({ type: 'openStep', step: 'columns' })}
      />
      {statusValues.length > 0 && (
        <ListRow
          icon={CircleDot}
          title="Statuses"
          detail={formatCounts({
            understood: statusValues.length - unknownCount,
            unknown: unknownCount,
          })}
          detailColour={unknownCount > 0 ? 'ended' : 'muted'}
          onPress={() => dispatch({ type: 'openStep', step: 'statuses' })}
        />
      )}
      {people.length > 0 && (
        <ListRow
          icon={UsersRound}
          title="People"
          detail={formatCounts({
            matched: people.filter(({ choice }) => choice?.kind === 'member').length,
            'joining the team': listNewAssignees(people).length,
            'left unassigned': people.filter(({ assignee }) => assignee === null).length,
          })}
          onPress={() => dispatch({ type: 'openStep', step: 'people' })}
        />
      )}
    </RowCard>
  )
}
