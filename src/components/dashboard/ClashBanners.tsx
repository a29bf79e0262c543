import Split from 'lucide-react-native/icons/split'
import type { ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useTables } from '@/hooks/useTables'
import { useViewpoint } from '@/hooks/useViewpoint'
import { rangeText } from '@/utils/dateText'
import { clashesOf } from '@/utils/sharedPeople'
import { listText } from '@/utils/words'

/** A warning for each person whom several teams together overbook. */
export function ClashBanners(): ReactNode {
  const navigation = useAppNavigation()
  const viewpoint = useViewpoint()
  const tables = useTables((all) => all)
  return clashesOf(tables, viewpoint).map(({ member, percent, sprints, ...days }) => (
    <Banner
      key={member.id}
      tone="over"
      icon={Split}
      title={`${member.name} is at ${percent}% across teams`}
      detail={`${listText(sprints.map(({ name }) => name))} overlap on ${rangeText(days, viewpoint.today)}`}
      onPress={() => navigation.navigate('MemberSchedule', { memberId: member.id })}
    />
  ))
}
