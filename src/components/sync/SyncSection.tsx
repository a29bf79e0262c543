import { useEffect, type ReactNode } from 'react'
import { RowCard } from '@/components/shared/Card'
import { Section } from '@/components/shared/Section'
import { useStores } from '@/hooks/useStores'
import { useSync } from '@/hooks/useSync'
import { AccountRow } from './AccountRow'
import { SignInButtons } from './SignInButtons'
import { SyncActions } from './SyncActions'
import { SyncStatusRow } from './SyncStatusRow'

export function SyncSection(): ReactNode {
  const { device } = useStores().services
  const user = useSync((state) => state.user)
  const isSignedOut = useSync((state) => state.status.kind === 'signedOut')
  const preloadEngine = useSync((state) => state.preloadEngine)
  useEffect(() => device.afterFirstPaint(preloadEngine), [device, preloadEngine])

  return (
    <Section title="Sync">
      <RowCard>
        {user && <AccountRow user={user} />}
        <SyncStatusRow />
      </RowCard>
      {isSignedOut ? <SignInButtons /> : <SyncActions />}
    </Section>
  )
}
