import type { ReactNode } from 'react'

export const SyncPrompts: (props: object) => ReactNode = () => null
