import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { FullScreenMessage } from '@/components/app/FullScreenMessage'
import type { ScreenProps } from '@/types/routes'

export function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>): ReactNode {
  return (
    <FullScreenMessage
      icon={SearchX}
      title="There is no such page"
      text="The link may be mistyped or cut short."
      action={{
        label: 'Go to Dashboard',
        onPress: () => navigation.popTo('Tabs', { screen: 'Dashboard' }),
      }}
    />
  )
}
