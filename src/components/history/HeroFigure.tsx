import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { Row } from '@/components/shared/Stack'
import { useLayout } from '@/hooks/useLayout'

type Props = { label: string; value: number; suffix: string; badge?: ReactNode }

/** A card's heading and its main number. */
export function HeroFigure({ label, value, suffix, badge }: Props): ReactNode {
  const { cramped } = useLayout()
  return (
    <View>
      <Row spread wrap>
        <AppText role="heading" aria-level={2} type="label" colour="muted">
          {label}
        </AppText>
        {badge}
      </Row>
      <AppText type={cramped ? 'stat' : 'hero'}>
        {value}
        <AppText colour="muted">{` ${suffix}`}</AppText>
      </AppText>
    </View>
  )
}
