import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { BackupRows } from '@/components/backup/BackupRows'
import { PreferencesSection } from '@/components/settings/PreferencesSection'
import { SubscriptionSection } from '@/components/settings/SubscriptionSection'
import { RowCard } from '@/components/shared/Card'
import { ListRow } from '@/components/shared/ListRow'
import { Page, PageScroll } from '@/components/shared/Page'
import { Section } from '@/components/shared/Section'
import { DeleteRows } from '@/components/sync/DeleteRows'
import { SyncSection } from '@/components/sync/SyncSection'
import { useAppNavigation } from '@/hooks/useAppNavigation'

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation()
  return (
    <Page title="Settings">
      <PageScroll>
        <SyncSection />
        <SubscriptionSection />
        <PreferencesSection />
        <Section title="Your data">
          <RowCard>
            <ListRow
              icon={ShieldCheck}
              title="What is stored, and where"
              onPress={() => navigation.navigate('Privacy')}
            />
          </RowCard>
          <BackupRows />
          <DeleteRows />
        </Section>
      </PageScroll>
    </Page>
  )
}
