import CircleCheck from 'lucide-react-native/icons/circle-check'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useMemo, useState, type ReactNode } from 'react'
import { AppText } from '@/components/shared/AppText'
import { Banner } from '@/components/shared/Banner'
import { Button } from '@/components/shared/Button'
import { RowCard } from '@/components/shared/Card'
import { Hint } from '@/components/shared/Field'
import { ChoiceRow, ListRow } from '@/components/shared/ListRow'
import { Section } from '@/components/shared/Section'
import { Sheet } from '@/components/shared/Sheet'
import { Stack } from '@/components/shared/Stack'
import { usePlanner } from '@/hooks/usePlanner'
import { useSync } from '@/hooks/useSync'
import { useTables } from '@/hooks/useTables'
import type { Backup } from '@/utils/backup/backupFile'
import { describeRestoreItems } from '@/utils/backup/describeRestore'
import { mustWaitForSync, planRestore, type RestoreItem } from '@/utils/backup/planRestore'
import { dateText } from '@/utils/dateText'

function renderItems(items: readonly RestoreItem[]): ReactNode[] {
  return describeRestoreItems(items).map(({ collection, title, examples }) => (
    <ListRow key={collection} title={title} detail={examples} />
  ))
}

/** Lists what a validated backup would change, and restores it in one undoable commit. */
export function RestoreSheet({
  backup,
  onClose,
}: {
  backup: Backup
  onClose: () => void
}): ReactNode {
  const { commit } = usePlanner()
  const tables = useTables((current) => current)
  const syncStatus = useSync((state) => state.status.kind)
  const [shouldReplace, setShouldReplace] = useState(false)
  const { missing, missingEdits, different, replacementEdits } = useMemo(
    () => planRestore(tables, backup.records),
    [tables, backup],
  )
  const isReplacing = shouldReplace && different.length > 0
  const edits = isReplacing ? [...missingEdits, ...replacementEdits] : missingEdits
  const isWaiting = mustWaitForSync(tables, missingEdits, syncStatus)

  function restoreBackup(): void {
    if (commit(edits, { intent: 'restore', undoable: 'Backup restored' }).ok) onClose()
  }

  const footer = (
    <>
      <Button label="Cancel" kind="secondary" onPress={onClose} />
      <Button
        label={isReplacing ? 'Restore and replace' : 'Restore'}
        kind={isReplacing ? 'danger' : 'primary'}
        grow
        disabled={edits.length === 0 || isWaiting}
        onPress={restoreBackup}
      />
    </>
  )
  return (
    <Sheet title="Restore a backup" footer={footer} onClose={onClose}>
      <Stack>
        <AppText type="cardTitle">{`Saved ${dateText(backup.createdOn, 'full')}`}</AppText>
        <Hint>Anything that you added since then stays.</Hint>
      </Stack>
      {isWaiting && (
        <Banner
          tone="caution"
          icon={RefreshCw}
          title="Waiting for sync"
          detail="Your account may hold newer versions of these. You can restore once this device is online and up to date."
        />
      )}
      {missing.length === 0 ? (
        <Banner tone="good" icon={CircleCheck} title="Nothing in this backup is missing here" />
      ) : (
        <Section title="Comes back">
          <RowCard>{renderItems(missing)}</RowCard>
          {syncStatus === 'signedOut' && (
            <Hint>
              When you sign in, your account keeps its newer versions of anything that is new to
              this device.
            </Hint>
          )}
        </Section>
      )}
      {different.length > 0 && (
        <Section title="Different on this device">
          <RowCard>
            <ChoiceRow
              role="switch"
              title="Replace with the backup’s version"
              detail={
                isReplacing
                  ? 'Your later edits to these are overwritten'
                  : 'These stay as they are now'
              }
              detailColour={isReplacing ? 'over' : 'muted'}
              checked={isReplacing}
              onChange={setShouldReplace}
            />
            {renderItems(different)}
          </RowCard>
        </Section>
      )}
    </Sheet>
  )
}
