import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { AppText } from '@/components/shared/AppText'
import { Card } from '@/components/shared/Card'
import { Icon } from '@/components/shared/Icon'
import { Row } from '@/components/shared/Stack'

const BENEFITS = [
  'Unlimited sprints and teams',
  'Tasks, typed in or imported from your tracker',
  'Rebalance an overbooked sprint in two taps',
  'Warnings for backlog items and unassigned tasks',
  'Burndown, velocity and a reality check',
  'Home-screen widgets',
]

export function Benefits(): ReactNode {
  return (
    <Card role="list">
      {BENEFITS.map((benefit) => (
        <Row key={benefit} role="listitem" gap="md">
          <Icon of={Check} size={18} colour="accentText" />
          <AppText>{benefit}</AppText>
        </Row>
      ))}
    </Card>
  )
}
