import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { RADIUS, SPACE } from '@/constants/layout'
import { themedStyles } from '@/hooks/usePalette'

/** A padded surface. */
export function Card({ style, ...rest }: ViewProps): ReactNode {
  const styles = useCardStyles()
  return <View style={[styles.card, styles.padded, style]} {...rest} />
}

/** A card of rows, with a rule between each two. */
export function RowCard({ children, style, ...rest }: ViewProps): ReactNode {
  const styles = useCardStyles()
  return (
    <View style={[styles.card, styles.clipped, style]} {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View style={styles.rule} />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

type SliceProps = { first: boolean; last: boolean; children: ReactNode }

/** One row of a card that a virtualized list draws row by row. */
export function CardSlice({ first, last, children }: SliceProps): ReactNode {
  const styles = useCardStyles()
  return (
    <View
      style={[styles.card, styles.clipped, !first && styles.joinsAbove, !last && styles.joinsBelow]}
    >
      {children}
    </View>
  )
}

export const useCardStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  clipped: { overflow: 'hidden' },
  rule: { height: 1, backgroundColor: palette.border },
  joinsAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinsBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}))
