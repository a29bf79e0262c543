import type { WidgetPublisher } from '@/types/widget'

/** The web has no widgets. Phones resolve publisher.ios.ts or publisher.android.ts. */
export const widgetPublisher: WidgetPublisher | null = null
