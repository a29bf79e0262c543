import PencilLine from 'lucide-react-native/icons/pencil-line'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { Badge } from '@/components/shared/Badge'
import { Hint } from '@/components/shared/Field'
import { Icon } from '@/components/shared/Icon'
import { Tick } from '@/components/shared/ListRow'
import { Press } from '@/components/shared/Press'
import { Row, Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import { useLayout } from '@/hooks/useLayout'
import type { TaskChange } from '@/utils/import/compareTasks'
import { describeChange, isRetitled, listWarnings } from '@/utils/import/describeChange'
import type { ImportReview } from '@/utils/import/review'

type Checkbox = { isChecked: boolean; onChange: (isChecked: boolean) => void }

type Props = {
  title: string
  summary: string
  figure: string
  checkbox?: Checkbox
  children?: ReactNode
}

/** One row of the review. With `checkbox`, the whole row toggles it. */
export function ReviewRow({ title, summary, figure, checkbox, children }: Props): ReactNode {
  const { cramped } = useLayout()
  const content = (
    <>
      {checkbox && <Tick checked={checkbox.isChecked} />}
      <Stack fill style={styles.text}>
        <AppText type="strong">{title}</AppText>
        <Hint>{cramped ? `${figure} · ${summary}` : summary}</Hint>
        {children}
      </Stack>
      {!cramped && (
        <AppText type="figure" colour="muted" style={styles.figure}>
          {figure}
        </AppText>
      )}
    </>
  )
  if (!checkbox) return <View style={styles.row}>{content}</View>
  return (
    <Press
      label={null}
      role="checkbox"
      aria-checked={checkbox.isChecked}
      onPress={() => checkbox.onChange(!checkbox.isChecked)}
      style={styles.row}
    >
      {content}
    </Press>
  )
}

type ChangeProps = { change: TaskChange; review: ImportReview; checkbox: Checkbox }

/** A task in the file, with what would change and what could not be read. */
export function ChangeRow({ change, review, checkbox }: ChangeProps): ReactNode {
  const { summary, estimate, updates } = describeChange(change, review.unit, review.tables)
  return (
    <ReviewRow
      title={change.imported.title}
      summary={summary}
      figure={estimate}
      checkbox={change.kind === 'unchanged' ? undefined : checkbox}
    >
      {isRetitled(change) && (
        <Row style={styles.badge}>
          <Badge tone="caution" icon={PencilLine} text="New title" />
        </Row>
      )}
      {updates.map((update) => (
        <AppText key={update} type="figure" colour="accentText">
          {update}
        </AppText>
      ))}
      {listWarnings(change).map((warning) => (
        <Row key={warning} gap="xs">
          <Icon of={TriangleAlert} size={13} colour="ended" />
          <AppText type="support" colour="ended">
            {warning}
          </AppText>
        </Row>
      ))}
    </ReviewRow>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  text: { gap: 2 },
  figure: { flexShrink: 0, paddingTop: 2 },
  badge: { paddingVertical: SPACE.xs },
})
