import type { ReactNode } from 'react'

export const DeleteRows: (props: object) => ReactNode = () => null
