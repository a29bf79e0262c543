import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { Banner } from '@/components/shared/Banner'
import { Button } from '@/components/shared/Button'
import { RowCard } from '@/components/shared/Card'
import { Hint } from '@/components/shared/Field'
import { ChoiceRow } from '@/components/shared/ListRow'
import type { OffersState } from '@/hooks/useOffers'

const PLANS = {
  yearly: { name: 'Yearly', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
}

export type PlanName = keyof typeof PLANS

type Props = {
  offers: OffersState
  chosen: PlanName
  onChoose: (plan: PlanName) => void
  onRetry: () => void
}

export function Plans({ offers, chosen, onChoose, onRetry }: Props): ReactNode {
  if (offers === 'loading') return <ActivityIndicator aria-label="Loading prices" />
  if (offers === 'unavailable') {
    return (
      <Banner
        tone="caution"
        title="Purchases are unavailable"
        detail="This version of Loadline cannot sell Pro. Everything in Free keeps working."
      />
    )
  }
  if (offers === 'unreachable') {
    return (
      <Banner
        alert
        tone="caution"
        title="The store cannot be reached"
        detail="Check your connection."
      >
        <Button label="Try again" kind="secondary" small onPress={onRetry} />
      </Banner>
    )
  }

  const price = (plan: PlanName): string => `${offers[plan].price} a ${PLANS[plan].period}`
  const start = offers.trialEligible
    ? `${offers.trialDays}-day free trial, then ${price(chosen)}.`
    : `The free trial has been used, so you pay ${price(chosen)} from today.`
  return (
    <>
      <RowCard role="radiogroup" aria-label="Plan">
        {(['yearly', 'monthly'] as const).map((plan) => (
          <ChoiceRow
            key={plan}
            role="radio"
            title={PLANS[plan].name}
            detail={price(plan)}
            checked={plan === chosen}
            onChange={() => onChoose(plan)}
          />
        ))}
      </RowCard>
      <Hint>
        {`${start} It renews each ${PLANS[chosen].period} until you cancel in your store account, at least 24 hours before it is due.`}
      </Hint>
    </>
  )
}
