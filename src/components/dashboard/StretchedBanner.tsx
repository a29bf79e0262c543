import type { ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useTables } from '@/hooks/useTables'
import { overByText } from '@/utils/alerts'
import type { Overview } from '@/utils/overview'
import { formatSprintName } from '@/utils/sprintName'
import { counted, percentText } from '@/utils/words'

const TITLE = 'The team is stretched'

export function StretchedBanner({ overview }: { overview: Overview }): ReactNode {
  const navigation = useAppNavigation()
  const tables = useTables((allTables) => allTables)
  const [worst, ...others] = overview.overbooked
  if (!overview.stretched) return null
  if (!worst) {
    const detail = `At ${percentText(overview.average)} on average, there is little room for surprises.`
    return <Banner tone="caution" title={TITLE} detail={detail} />
  }
  const { person, sprint } = worst
  const more =
    others.length > 0 ? `, and ${counted(others.length, 'more is', 'more are')} over` : ''
  return (
    <Banner
      tone="over"
      title={TITLE}
      detail={`${person.member.name} is ${overByText(person, sprint.unit)} in ${formatSprintName(tables, sprint)}${more}`}
      onPress={() => navigation.navigate('SprintDetail', { sprintId: sprint.id })}
    />
  )
}
