import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { EmptyState } from '@/components/shared/EmptyState'
import { useAppNavigation } from '@/hooks/useAppNavigation'

export function FirstTeam(): ReactNode {
  const navigation = useAppNavigation()
  return (
    <EmptyState
      icon={Users}
      title="Start with your team"
      text="Add the people, plan a sprint, and see at once who is overbooked."
      action={{ label: 'Create your first team', onPress: () => navigation.navigate('TeamDetail') }}
    />
  )
}
