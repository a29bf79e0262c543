import type { ReactNode } from 'react'
import { PasteField } from '@/components/import/PasteField'
import { Button } from '@/components/shared/Button'
import { PageScroll } from '@/components/shared/Page'
import { parseTable } from '@/utils/import/parseTable'
import { StepPage, StepQuestion, type StepProps } from './StepPage'

type Props = StepProps & { text: string; error: string | null }

export function PasteStep({ text, error, dispatch }: Props): ReactNode {
  const footer = (
    <Button
      label="Review"
      grow
      disabled={text.trim() === ''}
      onPress={() => dispatch({ type: 'loadTable', result: parseTable(text), isPasted: true })}
    />
  )
  return (
    <StepPage title="Import" dispatch={dispatch} footer={footer}>
      <PageScroll>
        <StepQuestion
          question="What are the tasks?"
          explanation="Put each task on its own line. Without a header row, the columns are title, estimate and assignee."
        />
        <PasteField
          label="Tasks"
          placeholder={'Login page, 3, Asha\nPassword reset, 5\nAudit log, 2, Ben'}
          lineCount={9}
          text={text}
          error={error}
          onChange={(value) => dispatch({ type: 'setPastedText', text: value })}
        />
      </PageScroll>
    </StepPage>
  )
}
