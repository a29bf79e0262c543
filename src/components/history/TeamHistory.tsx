import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { IconButton } from '@/components/shared/Button'
import { RowCard } from '@/components/shared/Card'
import { ListRow } from '@/components/shared/ListRow'
import { PagedRows } from '@/components/shared/PagedRows'
import { Section } from '@/components/shared/Section'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useLayout } from '@/hooks/useLayout'
import { useTables } from '@/hooks/useTables'
import { useToday, useViewpoint } from '@/hooks/useViewpoint'
import type { SprintSummary } from '@/types/plan'
import type { Member, Sprint } from '@/types/records'
import { rangeText } from '@/utils/dateText'
import { findOverCapacityStreaks, formatSprintFigures, RECENT_SPRINT_COUNT } from '@/utils/history'
import { plansOf } from '@/utils/plans'
import { summaryOf } from '@/utils/progress'
import { listText } from '@/utils/words'
import { SprintChart } from './SprintChart'
import { UtilizationTrendRow } from './UtilizationTrendRow'

const MEMBER_PAGE_SIZE = 8
/** From this text scale, the labels of `RECENT_SPRINT_COUNT` columns no longer fit on a phone. */
const LARGE_TEXT_SCALE = 1.4
const LARGE_TEXT_COLUMN_COUNT = 3

function useSummaries(sprints: readonly Sprint[]): SprintSummary[] {
  const viewpoint = useViewpoint()
  return useTables((tables) => plansOf(tables, sprints)).map((plan) => summaryOf(plan, viewpoint))
}

function SprintLink({ summary }: { summary: SprintSummary }): ReactNode {
  const { sprint } = summary.plan
  const navigation = useAppNavigation()
  const today = useToday()
  return (
    <ListRow
      title={`${sprint.name} · ${rangeText(sprint, today)}`}
      detail={formatSprintFigures(summary)}
      onPress={() => navigation.navigate('SprintDetail', { sprintId: sprint.id })}
    />
  )
}

type Props = {
  members: readonly Member[]
  /** Started sprints of one unit, oldest first. */
  sprints: readonly Sprint[]
}

/** One page of `sprints` as a chart, per member and as a list. Page 0 holds the newest. */
export function TeamHistory({ members, sprints }: Props): ReactNode {
  const { wide, textScale } = useLayout()
  const [pageIndex, setPageIndex] = useState(0)
  const pageSize =
    !wide && textScale >= LARGE_TEXT_SCALE ? LARGE_TEXT_COLUMN_COUNT : RECENT_SPRINT_COUNT
  const startIndex = Math.max(0, sprints.length - (pageIndex + 1) * pageSize)
  const summaries = useSummaries(sprints.slice(startIndex, startIndex + pageSize))
  const pageTitle = `${startIndex + 1}–${startIndex + summaries.length} of ${sprints.length} sprints`

  const streaks = findOverCapacityStreaks(useSummaries(sprints.slice(-RECENT_SPRINT_COUNT)))
  const membersWithStreak = members.filter((member) => streaks.has(member.id))
  const otherMembers = members.filter((member) => !streaks.has(member.id))
  const streakNames = listText(membersWithStreak.map((member) => member.name))

  const pageButtons = sprints.length > pageSize && (
    <>
      <IconButton
        label="Earlier sprints"
        icon={ChevronLeft}
        disabled={startIndex === 0}
        onPress={() => setPageIndex(pageIndex + 1)}
      />
      <IconButton
        label="Later sprints"
        icon={ChevronRight}
        disabled={pageIndex === 0}
        onPress={() => setPageIndex(pageIndex - 1)}
      />
    </>
  )
  return (
    <>
      {streaks.size > 0 && (
        <Banner
          tone="over"
          title={`${streakNames} ${streaks.size === 1 ? 'is' : 'are'} over capacity sprint after sprint`}
        />
      )}
      <Section title={pageButtons ? pageTitle : 'Sprint by sprint'} actions={pageButtons}>
        <SprintChart summaries={summaries} />
      </Section>
      {members.length > 0 && (
        <Section title="People · utilization">
          <PagedRows
            items={[...membersWithStreak, ...otherMembers]}
            pageSize={MEMBER_PAGE_SIZE}
            draw={(member) => (
              <UtilizationTrendRow
                key={member.id}
                member={member}
                summaries={summaries}
                streakLength={streaks.get(member.id) ?? null}
              />
            )}
          />
        </Section>
      )}
      <Section title="Sprints">
        <RowCard>
          {[...summaries].reverse().map((summary) => (
            <SprintLink key={summary.plan.sprint.id} summary={summary} />
          ))}
        </RowCard>
      </Section>
    </>
  )
}
