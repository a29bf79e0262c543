import type { ReactNode } from 'react'

export const ImportScreen: (props: object) => ReactNode = () => null
