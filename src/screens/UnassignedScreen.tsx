import UserRoundCheck from 'lucide-react-native/icons/user-round-check'
import type { ReactNode } from 'react'
import { Button } from '@/components/shared/Button'
import { EmptyState } from '@/components/shared/EmptyState'
import { BackButton, Page, PageList } from '@/components/shared/Page'
import { Section } from '@/components/shared/Section'
import { taskRow } from '@/components/tasks/TaskListRow'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useProGate } from '@/hooks/useProGate'
import { useTables } from '@/hooks/useTables'
import { useTaskList } from '@/hooks/useTaskList'
import { useToday } from '@/hooks/useViewpoint'
import type { SprintPlan } from '@/types/plan'
import { activePlansOf, unassignedIn } from '@/utils/overview'
import { formatSprintName } from '@/utils/sprintName'

function SprintLabel({ plan }: { plan: SprintPlan }): ReactNode {
  const navigation = useAppNavigation()
  const gate = useProGate()
  const sprintName = useTables((tables) => formatSprintName(tables, plan.sprint))
  const assign = (): void =>
    navigation.navigate('SprintDetail', { sprintId: plan.sprint.id, sheet: 'assign' })
  return (
    <Section
      title={sprintName}
      actions={
        <Button label="Assign the rest" kind="link" onPress={() => gate('rebalance', assign)} />
      }
    />
  )
}

/** The unfinished tasks that nobody has, in every Active sprint. */
export function UnassignedScreen(): ReactNode {
  const today = useToday()
  const plans = useTables((tables) => activePlansOf(tables, today))
  const list = useTaskList(plans.flatMap(unassignedIn))
  return (
    <Page title="Unassigned" leading={<BackButton />}>
      <PageList
        data={list.shown}
        renderItem={({ item, index }) => {
          const opens = list.shown[index - 1]?.sprintId !== item.sprintId
          const plan = opens && plans.find(({ sprint }) => sprint.id === item.sprintId)
          return (
            <>
              {plan && <SprintLabel plan={plan} />}
              {taskRow(list, item, index)}
            </>
          )
        }}
        ListEmptyComponent={
          <EmptyState
            icon={UserRoundCheck}
            title="Every task has someone"
            text="Nothing unfinished in an active sprint is waiting for an assignee."
          />
        }
      />
    </Page>
  )
}
