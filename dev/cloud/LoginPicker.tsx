import type { ReactNode } from 'react'

export const LoginPicker: (props: object) => ReactNode = () => null
