import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SourceTile } from '@/components/import/SourceTile'
import { Banner } from '@/components/shared/Banner'
import { Hint } from '@/components/shared/Field'
import { Icon } from '@/components/shared/Icon'
import { BackButton, Page, PageScroll } from '@/components/shared/Page'
import { Section } from '@/components/shared/Section'
import { Row } from '@/components/shared/Stack'
import { pickFile } from '@/services/files/pickFile'
import { decodeTaskFile } from '@/utils/import/decodeTaskFile'
import { MAX_TASK_FILE_MEGABYTES, parseTable } from '@/utils/import/parseTable'
import { StepQuestion, type StepProps } from './StepPage'

const HELP_ITEMS = [
  {
    icon: Sparkles,
    text: 'Exports from Jira, Azure DevOps, Linear, GitHub Projects, GitLab, ClickUp, Asana, Trello, Taiga and Pivotal need no set-up. Nor does your own sheet.',
  },
  { icon: RefreshCw, text: 'Import a newer export at any time. It updates the same tasks.' },
  { icon: ShieldCheck, text: 'The file is read on this device, and is never uploaded.' },
]

type Props = StepProps & { targetName: string; error: string | null }

export function SourceStep({ targetName, error, dispatch }: Props): ReactNode {
  const [isReading, setIsReading] = useState(false)

  async function chooseFile(): Promise<void> {
    setIsReading(true)
    const file = await pickFile(MAX_TASK_FILE_MEGABYTES)
    setIsReading(false)
    if (!file) return
    const text = file.ok ? decodeTaskFile(file.value.bytes) : file
    const result = text.ok ? parseTable(text.value) : text
    dispatch({ type: 'loadTable', result, isPasted: false })
  }

  return (
    <Page title="Import" leading={<BackButton />}>
      <PageScroll>
        <StepQuestion
          question="Where are the tasks?"
          explanation={`They go into ${targetName}. You review them before anything is saved.`}
        />
        {error !== null && <Banner alert tone="over" title="Nothing was imported" detail={error} />}
        <SourceTile
          icon={FileSpreadsheet}
          title="Choose a file"
          detail="A CSV or TSV export"
          isBusy={isReading}
          onPress={() => void chooseFile()}
        />
        <SourceTile
          icon={ClipboardPaste}
          title="Paste"
          detail="Spreadsheet cells, or a list of titles"
          onPress={() => dispatch({ type: 'openStep', step: 'paste' })}
        />
        <Section title="Good to know">
          {HELP_ITEMS.map(({ icon, text }) => (
            <Row key={text} gap="md" style={styles.fact}>
              <Icon of={icon} size={18} colour="muted" />
              <Hint>{text}</Hint>
            </Row>
          ))}
        </Section>
      </PageScroll>
    </Page>
  )
}

const styles = StyleSheet.create({ fact: { alignItems: 'flex-start' } })
