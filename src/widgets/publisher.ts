import type { WidgetPublisher } from '@/types/widget'

export const widgetPublisher: WidgetPublisher | null = null
