import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { ProgressBar } from '@/components/shared/Bar'
import { Button } from '@/components/shared/Button'
import { Card } from '@/components/shared/Card'
import { Hint } from '@/components/shared/Field'
import { Section } from '@/components/shared/Section'
import { Row, Stack } from '@/components/shared/Stack'
import { RADIUS, SPACE } from '@/constants/layout'
import type { WidgetContent } from '@/types/widget'
import { localDate } from '@/utils/calendar'
import { dateText } from '@/utils/dateText'
import { usePreviewTimeline } from './devWidgets'

function WidgetCard({ content }: { content: WidgetContent }): ReactNode {
  return (
    <Card role="group" aria-label="Widget" style={styles.widget}>
      <Stack gap="xs">
        <AppText type="cardTitle" numberOfLines={2}>
          {content.title}
        </AppText>
        <Hint>{content.subtitle}</Hint>
      </Stack>
      {content.kind === 'sprint' && (
        <Stack gap="xs">
          <Row spread wrap>
            <AppText type="sheetTitle">{`${content.daysLeft} ${content.daysLeftLabel}`}</AppText>
            <AppText type="figure" colour="muted">
              {content.doneLabel}
            </AppText>
          </Row>
          <ProgressBar label="Done" percent={content.donePercent} />
        </Stack>
      )}
    </Card>
  )
}

/** Pages through the timeline of the last published snapshot. */
export function WidgetPreview(): ReactNode {
  const entries = usePreviewTimeline((state) => state.entries)
  const [selectedIndex, setSelectedIndex] = useState(0)
  const lastIndex = entries.length - 1
  const index = Math.min(selectedIndex, lastIndex)
  const entry = entries[index]
  if (!entry) return null
  return (
    <Section title="Widget">
      <WidgetCard content={entry.content} />
      <Hint>{`From ${dateText(localDate(entry.timestamp), 'full')}`}</Hint>
      <Hint>{`A tap opens ${entry.content.url}`}</Hint>
      <Row wrap>
        <Button
          label="Earlier"
          kind="secondary"
          small
          disabled={index === 0}
          onPress={() => setSelectedIndex(index - 1)}
        />
        <Button
          label="Later"
          kind="secondary"
          small
          disabled={index === lastIndex}
          onPress={() => setSelectedIndex(index + 1)}
        />
      </Row>
    </Section>
  )
}

const styles = StyleSheet.create({
  // The size of a medium iOS widget.
  widget: {
    justifyContent: 'space-between',
    gap: SPACE.sm,
    maxWidth: 338,
    minHeight: 158,
    borderRadius: RADIUS.sheet,
  },
})
