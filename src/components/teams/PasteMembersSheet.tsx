import type { ReactNode } from 'react'
import type { Roster } from '@/types/plan'

export const PasteMembersSheet: (props: {
  roster: Roster
  onClose: () => void
}) => ReactNode = () => null
