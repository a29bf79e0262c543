import type { ReactNode } from 'react'

export const PrivacyScreen: (props: object) => ReactNode = () => null
