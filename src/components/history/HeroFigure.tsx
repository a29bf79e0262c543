import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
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
      <Row
        wrap
        accessible
        role="group"
        aria-label={`${label}: ${value} ${suffix}`}
        style={styles.valueRow}
      >
        <AppText type={cramped ? 'stat' : 'hero'}>{value}</AppText>
        <AppText colour="muted">{suffix}</AppText>
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({ valueRow: { alignItems: 'baseline', rowGap: 0 } })
