import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { Button } from '@/components/shared/Button'
import { RowCard } from '@/components/shared/Card'
import { ListRow } from '@/components/shared/ListRow'
import { Section } from '@/components/shared/Section'
import { FREE_SPRINTS, FREE_TEAMS } from '@/constants/limits'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useStores } from '@/hooks/useStores'
import { useIsPro } from '@/hooks/useViewpoint'
import { localDate } from '@/utils/calendar'
import { dateText } from '@/utils/dateText'
import { counted } from '@/utils/words'

const FREE_LIMITS = `${counted(FREE_SPRINTS, 'sprint')} and ${counted(FREE_TEAMS, 'team')}`

export function SubscriptionSection(): ReactNode {
  const navigation = useAppNavigation()
  const isPro = useIsPro()
  const expiresAt = useStore(useStores().billing, (state) => state.entitlement.expiresAt)
  const end = expiresAt === null ? null : dateText(localDate(expiresAt), 'withYear')
  return (
    <Section title="Subscription">
      <RowCard>
        {isPro ? (
          <ListRow
            icon={Sparkles}
            title="Loadline Pro"
            detail={`Active${end ? ` until ${end}` : ''}. Manage it in your store account.`}
          />
        ) : (
          <ListRow
            icon={Sparkles}
            title="Free plan"
            detail={end ? `Pro ended on ${end}` : FREE_LIMITS}
          />
        )}
      </RowCard>
      {!isPro && <Button label="Upgrade to Pro" onPress={() => navigation.navigate('Paywall')} />}
    </Section>
  )
}
