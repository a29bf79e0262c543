import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/shared/Button'
import { Hint } from '@/components/shared/Field'
import { PageTitle } from '@/components/shared/Page'
import { Row } from '@/components/shared/Stack'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useToday } from '@/hooks/useViewpoint'
import type { Sprint, Team } from '@/types/records'
import { lengthText, rangeText } from '@/utils/dateText'
import { sprintState } from '@/utils/sprintState'
import { StateBadge } from './StateBadge'

type Props = { sprint: Sprint; team: Team }

export const SprintHeading = memo(function SprintHeading({ sprint, team }: Props): ReactNode {
  const navigation = useAppNavigation()
  const today = useToday()
  return (
    <View>
      <Row spread wrap>
        <PageTitle>{sprint.name}</PageTitle>
        <StateBadge state={sprintState(sprint, today)} />
      </Row>
      <Row spread wrap>
        <View style={styles.dates}>
          <Hint>{`${team.name} · ${rangeText(sprint, today)}`}</Hint>
          <Hint>{lengthText(sprint, team.workdays)}</Hint>
        </View>
        <Button
          label="Change dates"
          kind="link"
          onPress={() => navigation.setParams({ sheet: 'dates' })}
        />
      </Row>
    </View>
  )
})

const styles = StyleSheet.create({ dates: { flexGrow: 1, flexShrink: 1, flexBasis: 160 } })
