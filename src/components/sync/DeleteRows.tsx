import Trash from 'lucide-react-native/icons/trash'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import { useState, type ReactNode } from 'react'
import { RowCard } from '@/components/shared/Card'
import { ListRow } from '@/components/shared/ListRow'
import { useSync } from '@/hooks/useSync'
import type { SyncSnapshot } from '@/types/cloud'
import { DeleteAccountDialog } from './DeleteAccountDialog'
import { DeleteDataDialog, type DeletionScope } from './DeleteDataDialog'

const SCOPE_DETAILS: Record<DeletionScope, string> = {
  device: 'From this device only',
  account: 'From your account and all your devices',
}

function getDeletionScope({ status }: SyncSnapshot): DeletionScope {
  const { kind } = status
  const isDetached =
    kind === 'unavailable' ||
    kind === 'signedOut' ||
    kind === 'ownerMismatch' ||
    kind === 'accountClosed'
  return isDetached ? 'device' : 'account'
}

export function DeleteRows(): ReactNode {
  const scope = useSync(getDeletionScope)
  const isSignedIn = useSync((state) => state.user !== null)
  const [dialog, setDialog] = useState<'data' | 'account' | null>(null)
  const closeDialog = (): void => setDialog(null)

  return (
    <>
      <RowCard>
        <ListRow
          icon={Trash}
          colour="over"
          title="Delete all data"
          detail={SCOPE_DETAILS[scope]}
          onPress={() => setDialog('data')}
        />
        {isSignedIn && (
          <ListRow
            icon={UserRoundX}
            colour="over"
            title="Delete account"
            onPress={() => setDialog('account')}
          />
        )}
      </RowCard>
      {dialog === 'data' && <DeleteDataDialog scope={scope} onClose={closeDialog} />}
      {dialog === 'account' && <DeleteAccountDialog onClose={closeDialog} />}
    </>
  )
}
