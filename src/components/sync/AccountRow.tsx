import type { ReactNode } from 'react'
import { Avatar } from '@/components/shared/Avatar'
import { ListRow } from '@/components/shared/ListRow'
import type { CloudUser } from '@/types/cloud'
import { PROVIDER_NAMES } from '@/utils/syncText'

export function AccountRow({ user }: { user: CloudUser }): ReactNode {
  const providerName = PROVIDER_NAMES[user.provider]
  const title = user.email ?? `${providerName} account`
  return (
    <ListRow
      leading={<Avatar name={title} />}
      title={title}
      detail={`Signed in with ${providerName}`}
    />
  )
}
