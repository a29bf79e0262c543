import Sparkles from 'lucide-react-native/icons/sparkles'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactNode } from 'react'
import { Benefits } from '@/components/paywall/Benefits'
import { Plans, type PlanName } from '@/components/paywall/Plans'
import { AppText } from '@/components/shared/AppText'
import { Banner } from '@/components/shared/Banner'
import { Button, IconButton } from '@/components/shared/Button'
import { Problem } from '@/components/shared/Field'
import { Logo } from '@/components/shared/Logo'
import { Page, PageScroll } from '@/components/shared/Page'
import { Row, Stack } from '@/components/shared/Stack'
import { useGoBack } from '@/hooks/useAppNavigation'
import { useCheckout } from '@/hooks/useCheckout'
import { useLayout } from '@/hooks/useLayout'
import { useOffers } from '@/hooks/useOffers'
import { useIsPro } from '@/hooks/useViewpoint'
import type { ScreenProps } from '@/types/routes'
import { PAYWALL_REASONS } from '@/utils/tier'

const REASONS = new Map<unknown, string>(Object.entries(PAYWALL_REASONS))

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>): ReactNode {
  const goBack = useGoBack()
  const isPro = useIsPro()
  const { cramped } = useLayout()
  const [offers, reload] = useOffers()
  const { busy, problem, purchase, restore } = useCheckout()
  const [plan, setPlan] = useState<PlanName>('yearly')

  const footer = (
    <Stack fill gap="sm">
      {problem !== null && <Problem text={problem} />}
      <Row wrap>
        <Button label="Restore" kind="secondary" disabled={busy} onPress={restore} />
        {typeof offers === 'object' && (
          <Button
            label="Purchase"
            grow
            busy={busy}
            onPress={() => purchase(offers[plan].productId)}
          />
        )}
      </Row>
    </Stack>
  )
  return (
    <Page
      title="Loadline Pro"
      leading={!cramped && <Logo />}
      actions={<IconButton label="Close" icon={X} round onPress={goBack} />}
      footer={!isPro && offers !== 'unavailable' && footer}
    >
      <PageScroll>
        <AppText type="cardTitle">
          {REASONS.get(route.params?.reason) ?? 'Plan every team and every sprint, task by task.'}
        </AppText>
        <Benefits />
        {isPro ? (
          <Banner tone="good" icon={Sparkles} title="You have Pro" detail="All of this is yours." />
        ) : (
          <Plans offers={offers} chosen={plan} onChoose={setPlan} onRetry={reload} />
        )}
        <Button
          label="What is stored, and where"
          kind="link"
          onPress={() => navigation.navigate('Privacy')}
        />
      </PageScroll>
    </Page>
  )
}
