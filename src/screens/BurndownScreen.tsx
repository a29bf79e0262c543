import type { ReactNode } from 'react'

export const BurndownScreen: (props: object) => ReactNode = () => null
