import type { ReactNode } from 'react'

export const HistoryScreen: (props: object) => ReactNode = () => null
