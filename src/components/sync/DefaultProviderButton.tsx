import type { ReactNode } from 'react'
import { Button } from '@/components/shared/Button'
import type { SignInProvider } from '@/types/cloud'
import { PROVIDER_NAMES } from '@/utils/syncText'

export type ProviderButtonProps = { provider: SignInProvider; busy: boolean; onPress: () => void }

export function DefaultProviderButton({ provider, busy, onPress }: ProviderButtonProps): ReactNode {
  const label = `Sign in with ${PROVIDER_NAMES[provider]}`
  return <Button label={label} kind="secondary" busy={busy} onPress={onPress} />
}
