import { useState, type ReactNode } from 'react'
import { Problem } from '@/components/shared/Field'
import { useAccountAction } from '@/hooks/useAccountAction'
import { useStores } from '@/hooks/useStores'
import { useSync } from '@/hooks/useSync'
import type { SignInProvider } from '@/types/cloud'
import { ProviderButton } from './ProviderButton'

export function SignInButtons(): ReactNode {
  const { cloud } = useStores().services
  const signIn = useSync((state) => state.signIn)
  const { isRunning, errorMessage, run } = useAccountAction()
  const [selectedProvider, setSelectedProvider] = useState<SignInProvider | null>(null)

  function startSignIn(provider: SignInProvider): void {
    if (isRunning) return
    setSelectedProvider(provider)
    run(() => signIn(provider))
  }

  return (
    <>
      {cloud?.providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          busy={isRunning && provider === selectedProvider}
          onPress={() => startSignIn(provider)}
        />
      ))}
      {errorMessage && <Problem text={`Not signed in. ${errorMessage}`} />}
    </>
  )
}
