import type { WidgetPublisher } from '@/types/widget'

export const devWidgets: WidgetPublisher | null = null
