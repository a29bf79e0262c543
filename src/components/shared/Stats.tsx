import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Hint } from './Field'
import { Row } from './Stack'

/** Small labelled figures in a row. */
export function Stats({ figures }: { figures: Record<string, string | number> }): ReactNode {
  return (
    <Row wrap gap="md">
      {Object.entries(figures).map(([label, value]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <Hint>{label}</Hint>
          <AppText type="sheetTitle">{value}</AppText>
        </View>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, maxWidth: '100%' } })
