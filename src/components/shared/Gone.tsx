import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { EmptyState } from './EmptyState'
import { BackButton, Page, PageScroll } from './Page'

const HOME = { sprint: 'Sprints', task: 'Sprints', team: 'Teams', member: 'Teams' } as const

/** The page for a link to a record that is not there. */
export function Gone({ what }: { what: keyof typeof HOME }): ReactNode {
  const navigation = useAppNavigation()
  const screen = HOME[what]
  return (
    <Page leading={<BackButton />}>
      <PageScroll>
        <EmptyState
          icon={SearchX}
          title={`This ${what} was deleted`}
          text="If it is new on another device, it will appear here once both have synced."
          action={{ label: `Go to ${screen}`, onPress: () => navigation.popTo('Tabs', { screen }) }}
        />
      </PageScroll>
    </Page>
  )
}
