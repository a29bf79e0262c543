import Split from 'lucide-react-native/icons/split'
import type { ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useTables } from '@/hooks/useTables'
import { useToday, useViewpoint } from '@/hooks/useViewpoint'
import { rangeText } from '@/utils/dateText'
import { clashesOf, type Clash } from '@/utils/sharedPeople'
import { formatSprintName } from '@/utils/sprintName'
import { listText } from '@/utils/words'

type Props = { clash: Clash; onPress?: () => void }

export function ClashBanner({ clash, onPress }: Props): ReactNode {
  const today = useToday()
  const sprintNames = useTables((tables) =>
    clash.demands.map(({ sprint }) => formatSprintName(tables, sprint)),
  )
  return (
    <Banner
      tone="over"
      icon={Split}
      title={`${clash.member.name} is at ${clash.percent}% across teams`}
      detail={`${listText(sprintNames)} overlap on ${rangeText(clash, today)}`}
      onPress={onPress}
    />
  )
}

/** A warning for each person whom several teams together overbook. */
export function ClashBanners(): ReactNode {
  const navigation = useAppNavigation()
  const viewpoint = useViewpoint()
  const tables = useTables((all) => all)
  return clashesOf(tables, viewpoint).map((clash) => (
    <ClashBanner
      key={clash.member.id}
      clash={clash}
      onPress={() => navigation.navigate('MemberSchedule', { memberId: clash.member.id })}
    />
  ))
}
