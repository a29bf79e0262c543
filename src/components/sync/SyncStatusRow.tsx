import type { LucideIcon } from 'lucide-react-native'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ListRow } from '@/components/shared/ListRow'
import type { Colour } from '@/constants/palette'
import { useSync } from '@/hooks/useSync'
import { useToday } from '@/hooks/useViewpoint'
import type { SyncStatus } from '@/types/cloud'
import { describeSyncStatus } from '@/utils/syncText'

const APPEARANCES: Record<SyncStatus['kind'], { icon: LucideIcon; colour?: Colour }> = {
  unavailable: { icon: CloudOff },
  starting: { icon: RefreshCw },
  signedOut: { icon: CloudOff },
  offline: { icon: CloudOff },
  syncing: { icon: RefreshCw },
  upToDate: { icon: CloudCheck, colour: 'accentText' },
  failed: { icon: CloudAlert, colour: 'over' },
  denied: { icon: CloudAlert, colour: 'over' },
  malformed: { icon: CloudAlert, colour: 'over' },
  ownerMismatch: { icon: CloudAlert, colour: 'ended' },
  epochConflict: { icon: CloudAlert, colour: 'ended' },
  accountClosed: { icon: CloudAlert, colour: 'ended' },
}

export function SyncStatusRow(): ReactNode {
  const status = useSync((state) => state.status)
  const text = describeSyncStatus(status, useToday())
  return (
    <View role="group" aria-label="Sync status" aria-live="polite">
      <ListRow {...APPEARANCES[status.kind]} {...text} />
    </View>
  )
}
