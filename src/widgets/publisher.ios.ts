import type { WidgetPublisher } from '@/types/widget'

export const widgetPublisher: WidgetPublisher = {
  async publish(snapshot) {
    // expo-widgets and @expo/ui require their native modules on import. Startup does not need them.
    const { publishTimeline } = await import('./ios/publishTimeline')
    publishTimeline(snapshot)
  },
}
