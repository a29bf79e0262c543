import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download'
import { useState, type ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { RowCard } from '@/components/shared/Card'
import { ListRow } from '@/components/shared/ListRow'
import { usePlanner } from '@/hooks/usePlanner'
import { pickFile } from '@/services/files/pickFile'
import { exportFile, FILE_DELIVERY } from '@/services/files/share'
import {
  MAX_BACKUP_MEGABYTES,
  readBackup,
  writeBackup,
  type Backup,
} from '@/utils/backup/backupFile'
import { buildFileName } from '@/utils/export/fileName'
import { RestoreSheet } from './RestoreSheet'

export function BackupRows(): ReactNode {
  const { tables, today, notify } = usePlanner()
  const [backup, setBackup] = useState<Backup | null>(null)
  const [error, setError] = useState<{ title: string; detail: string } | null>(null)

  async function saveBackup(): Promise<void> {
    setError(null)
    const name = buildFileName(['Loadline backup', today()], 'json')
    try {
      await exportFile({ name, type: 'json', text: writeBackup(tables(), today()) })
      // A share sheet does not report whether the file was saved, so only a download is confirmed.
      if (FILE_DELIVERY === 'download') notify({ message: 'Backup downloaded' })
    } catch (cause) {
      setError({ title: 'The backup was not saved', detail: String(cause) })
    }
  }

  async function openBackup(): Promise<void> {
    const file = await pickFile(MAX_BACKUP_MEGABYTES)
    if (!file) return
    const result = file.ok ? readBackup(file.value.bytes) : file
    setBackup(result.ok ? result.value : null)
    setError(result.ok ? null : { title: 'Nothing was restored', detail: result.message })
  }

  return (
    <>
      {error && <Banner alert tone="over" {...error} />}
      <RowCard>
        <ListRow
          icon={HardDriveDownload}
          title="Back up everything"
          detail="Save all your plans to one file"
          onPress={() => void saveBackup()}
        />
        <ListRow
          icon={ArchiveRestore}
          title="Restore a backup"
          detail="See what it would change first"
          onPress={() => void openBackup()}
        />
      </RowCard>
      {backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
    </>
  )
}
