import type { ReactNode } from 'react'
import { AppText } from '@/components/shared/AppText'
import { Hint } from '@/components/shared/Field'
import { Stack } from '@/components/shared/Stack'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import type { Message } from '@/utils/balance/proposalText'

/** The summary at the top of the sheet. Screen readers announce each new `title`. */
export function Headline({ title, detail }: Message): ReactNode {
  useAnnouncement(title)
  return (
    <Stack>
      <AppText type="cardTitle" aria-live="polite">
        {title}
      </AppText>
      <Hint>{detail}</Hint>
    </Stack>
  )
}
