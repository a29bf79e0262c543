import { useAppNavigation } from './useAppNavigation'
import { useProGate } from './useProGate'

/** Opens the sheet for a new sprint, by way of the Paywall at the Free limit. */
export function useNewSprint(teamId?: string): () => void {
  const navigation = useAppNavigation()
  const gate = useProGate()
  const params = { sheet: 'new' as const, ...(teamId ? { teamId } : null) }
  return () =>
    gate('sprints', () => navigation.navigate('Tabs', { screen: 'Sprints', params }, { pop: true }))
}
