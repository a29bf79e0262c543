import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import type { ReactNode } from 'react'
import { AppText } from '@/components/shared/AppText'
import { Card } from '@/components/shared/Card'
import { Hint } from '@/components/shared/Field'
import { Icon } from '@/components/shared/Icon'
import { Section } from '@/components/shared/Section'
import { Row, Stack } from '@/components/shared/Stack'
import { counted } from '@/utils/words'

const MESSAGE_LINE_COUNT = 14
const CSV_LINE_COUNT = 5

/** `fileName` is null for a chat message. */
type Props = { text: string; fileName: string | null }

/** The first lines of what would be shared. */
export function SharePreview({ text, fileName }: Props): ReactNode {
  const lines = text.trimEnd().split(/\r?\n/)
  const visibleLines = lines.slice(0, fileName === null ? MESSAGE_LINE_COUNT : CSV_LINE_COUNT)
  const hiddenCount = lines.slice(visibleLines.length).filter((line) => line !== '').length
  return (
    <Section title="Preview">
      <Card>
        {fileName === null ? (
          <AppText>{visibleLines.join('\n').trimEnd()}</AppText>
        ) : (
          <>
            <Row>
              <Icon of={FileSpreadsheet} colour="accentText" />
              <AppText type="strong">{fileName}</AppText>
            </Row>
            <Stack gap="xs">
              {visibleLines.map((line, index) => (
                <AppText key={index} type="figure" colour="muted" numberOfLines={1}>
                  {line}
                </AppText>
              ))}
            </Stack>
          </>
        )}
        {hiddenCount > 0 && <Hint>{`and ${counted(hiddenCount, 'more line')}`}</Hint>}
      </Card>
    </Section>
  )
}
