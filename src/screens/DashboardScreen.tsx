import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ActiveSprintCard } from '@/components/dashboard/ActiveSprintCard'
import { ClashBanners } from '@/components/dashboard/ClashBanners'
import { NothingActive } from '@/components/dashboard/NothingActive'
import { StretchedBanner } from '@/components/dashboard/StretchedBanner'
import { TaskWarnings } from '@/components/dashboard/TaskWarnings'
import { UtilizationHero } from '@/components/dashboard/UtilizationHero'
import { WrapUpRows } from '@/components/dashboard/WrapUpRows'
import { AppText } from '@/components/shared/AppText'
import { Logo } from '@/components/shared/Logo'
import { Page, PageList, PageScroll } from '@/components/shared/Page'
import { Section } from '@/components/shared/Section'
import { Stack } from '@/components/shared/Stack'
import { FirstTeam } from '@/components/teams/FirstTeam'
import { SPACE } from '@/constants/layout'
import { useLayout } from '@/hooks/useLayout'
import { useTables } from '@/hooks/useTables'
import { useToday, useViewpoint } from '@/hooks/useViewpoint'
import { dateText } from '@/utils/dateText'
import { activePlansOf, overviewOf } from '@/utils/overview'
import { teamsOf } from '@/utils/plans'

function Figures(): ReactNode {
  const viewpoint = useViewpoint()
  const plans = useTables((tables) => activePlansOf(tables, viewpoint.today))
  const overview = overviewOf(plans, viewpoint)
  return (
    <PageList
      data={plans}
      keyExtractor={(plan) => plan.sprint.id}
      renderItem={({ item }) => <ActiveSprintCard sprintId={item.sprint.id} />}
      initialNumToRender={3}
      ListHeaderComponent={
        <Stack gap="md" style={styles.header}>
          <StretchedBanner overview={overview} />
          <ClashBanners />
          <WrapUpRows />
          <UtilizationHero average={overview.average} activeSprints={plans.length} />
          {viewpoint.isPro && <TaskWarnings activePlans={plans} />}
          {plans.length > 0 ? <Section title="Active now" /> : <NothingActive />}
        </Stack>
      }
    />
  )
}

export function DashboardScreen(): ReactNode {
  const { wide, cramped } = useLayout()
  const today = useToday()
  const hasTeams = useTables((tables) => teamsOf(tables).length > 0)
  const date = (
    <AppText type="label" colour="muted">
      {dateText(today, 'withWeekday')}
    </AppText>
  )
  return (
    <Page
      title={wide ? 'Dashboard' : 'Loadline'}
      leading={!wide && <Logo />}
      actions={!cramped && date}
    >
      {hasTeams ? (
        <Figures />
      ) : (
        <PageScroll>
          <FirstTeam />
        </PageScroll>
      )}
    </Page>
  )
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.sm } })
