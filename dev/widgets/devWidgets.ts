import { isRunningInExpoGo } from 'expo'
import { create } from 'zustand'
import type { WidgetPublisher } from '@/types/widget'
import { widgetPublisher } from '@/widgets/publisher'
import { buildTimeline, type TimelineEntry } from '@/widgets/timeline'

export const usePreviewTimeline = create<{ entries: TimelineEntry[] }>(() => ({ entries: [] }))

const previewPublisher: WidgetPublisher = {
  publish(snapshot) {
    usePreviewTimeline.setState({ entries: buildTimeline(snapshot, Date.now()) })
    return Promise.resolve()
  },
}

/** The platform's publisher in a native build; the dev panel's preview on the web and in Expo Go. */
export const devWidgets =
  widgetPublisher && !isRunningInExpoGo() ? widgetPublisher : previewPublisher
