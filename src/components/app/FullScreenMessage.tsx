import type { ComponentProps, ReactNode } from 'react'
import { EmptyState } from '@/components/shared/EmptyState'
import { Logo } from '@/components/shared/Logo'
import { Page, PageScroll } from '@/components/shared/Page'

export function FullScreenMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Page title="Loadline" leading={<Logo />}>
      <PageScroll>
        <EmptyState {...props} />
      </PageScroll>
    </Page>
  )
}
