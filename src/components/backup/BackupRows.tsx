import type { ReactNode } from 'react'

export const BackupRows: (props: object) => ReactNode = () => null
