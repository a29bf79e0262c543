import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { EmptyState } from '@/components/shared/EmptyState'
import { BackButton, Page, PageScroll } from '@/components/shared/Page'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import type { PaywallReason } from '@/types/plan'
import { PAYWALL_REASONS } from '@/utils/tier'

/** The page for a link to something that the Free tier lacks. */
export function ProOnly({ title, reason }: { title: string; reason: PaywallReason }): ReactNode {
  const navigation = useAppNavigation()
  return (
    <Page title={title} leading={<BackButton />}>
      <PageScroll>
        <EmptyState
          icon={Lock}
          title="This needs Pro"
          text={PAYWALL_REASONS[reason]}
          action={{ label: 'See Pro', onPress: () => navigation.navigate('Paywall', { reason }) }}
        />
      </PageScroll>
    </Page>
  )
}
