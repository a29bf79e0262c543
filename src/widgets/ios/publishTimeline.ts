import { createWidget } from 'expo-widgets'
import { IOS_WIDGET_NAME } from '@/constants/widget'
import type { WidgetSnapshot } from '@/types/widget'
import { WIDGET_COLOURS } from '@/widgets/colours'
import { buildTimeline } from '@/widgets/timeline'
import { SprintWidget } from './SprintWidget'

const widget = createWidget(IOS_WIDGET_NAME, SprintWidget)

/** Replaces the timeline in the app group. WidgetKit advances through it without the app. */
export function publishTimeline(snapshot: WidgetSnapshot): void {
  const entries = buildTimeline(snapshot, Date.now()).map(({ timestamp, content }) => ({
    date: new Date(timestamp),
    props: { content, coloursByScheme: WIDGET_COLOURS },
  }))
  widget.updateTimeline(entries)
}
