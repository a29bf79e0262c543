import type { ReactNode } from 'react'

export const WrapUpScreen: (props: object) => ReactNode = () => null
