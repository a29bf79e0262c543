import { setStringAsync } from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import Download from 'lucide-react-native/icons/download'
import Share from 'lucide-react-native/icons/share'
import { useMemo, useState, type ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { Button } from '@/components/shared/Button'
import { RowCard } from '@/components/shared/Card'
import { ChoiceRow } from '@/components/shared/ListRow'
import { Segmented } from '@/components/shared/Segmented'
import { Sheet } from '@/components/shared/Sheet'
import type { SprintSheetProps } from '@/components/sprints/sprintSheet'
import { usePlanner } from '@/hooks/usePlanner'
import { useViewpoint } from '@/hooks/useViewpoint'
import { canShareText, exportFile, FILE_DELIVERY, shareText } from '@/services/files/share'
import { buildFileName } from '@/utils/export/fileName'
import { formatPeopleCsv, formatTasksCsv } from '@/utils/export/sprintCsv'
import { formatSprintMessage } from '@/utils/export/sprintMessage'
import { SharePreview } from './SharePreview'

const FORMAT_NAMES = { message: 'Chat message', csv: 'CSV' }
const FILE_ACTIONS = {
  share: { label: 'Share CSV', icon: Share },
  download: { label: 'Download CSV', icon: Download },
}

type Format = keyof typeof FORMAT_NAMES

export function ShareSheet({ summary, onClose }: SprintSheetProps): ReactNode {
  const { plan } = summary
  const { today, isPro } = useViewpoint()
  const { notify } = usePlanner()
  const [format, setFormat] = useState<Format>('message')
  // A chat message starts short, with one line per person.
  const [taskInclusion, setTaskInclusion] = useState({ message: false, csv: isPro })
  const [error, setError] = useState<string | null>(null)

  const includesTasks = taskInclusion[format] && plan.tasks.length > 0
  const fileName = buildFileName([plan.sprint.name, includesTasks ? 'tasks' : 'people'], 'csv')
  const text = useMemo(() => {
    if (format === 'message') return formatSprintMessage(summary, today, includesTasks)
    return includesTasks ? formatTasksCsv(summary.plan) : formatPeopleCsv(summary)
  }, [format, summary, today, includesTasks])

  async function copyText(): Promise<void> {
    if (!(await setStringAsync(text))) throw new Error('The clipboard is not available.')
    notify({ message: format === 'csv' ? 'CSV copied' : 'Plan copied' })
    onClose()
  }

  function reportFailure(action: Promise<void>): void {
    setError(null)
    action.catch((cause: unknown) =>
      setError(cause instanceof Error ? cause.message : String(cause)),
    )
  }

  const canSend = format === 'csv' || canShareText()
  const footer = (
    <>
      <Button
        label="Copy"
        icon={Copy}
        kind={canSend ? 'secondary' : 'primary'}
        grow
        onPress={() => reportFailure(copyText())}
      />
      {format === 'csv' && (
        <Button
          {...FILE_ACTIONS[FILE_DELIVERY]}
          grow
          onPress={() => reportFailure(exportFile({ name: fileName, type: 'csv', text }))}
        />
      )}
      {format === 'message' && canSend && (
        <Button
          label="Share message"
          icon={Share}
          grow
          onPress={() => reportFailure(shareText(text))}
        />
      )}
    </>
  )
  return (
    <Sheet title="Share the plan" footer={footer} onClose={onClose}>
      {error !== null && (
        <Banner alert tone="over" title="The plan was not shared" detail={error} />
      )}
      <Segmented label="Format" options={FORMAT_NAMES} value={format} onChange={setFormat} />
      {plan.tasks.length > 0 && (
        <RowCard>
          <ChoiceRow
            role="switch"
            title="List the tasks"
            detail={
              format === 'csv'
                ? 'A row for each task instead of each person'
                : 'Under each person’s name'
            }
            checked={includesTasks}
            onChange={(checked) => setTaskInclusion({ ...taskInclusion, [format]: checked })}
          />
        </RowCard>
      )}
      <SharePreview text={text} fileName={format === 'csv' ? fileName : null} />
    </Sheet>
  )
}
