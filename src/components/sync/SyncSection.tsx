import type { ReactNode } from 'react'

export const SyncSection: (props: object) => ReactNode = () => null
