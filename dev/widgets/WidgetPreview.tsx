import type { ReactNode } from 'react'

export const WidgetPreview: (props: object) => ReactNode = () => null
