import * as v from 'valibot'
import { entitlementSchema } from './billing'
import { dateSchema, idSchema } from './fields'

const widgetSprintSchema = v.object({
  id: idSchema,
  name: v.string(),
  teamName: v.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  archived: v.boolean(),
  donePercent: v.number(),
})

export const widgetSnapshotSchema = v.object({
  isPro: entitlementSchema.entries.isPro,
  expiresAt: entitlementSchema.entries.expiresAt,
  /** Sorted by `startDate`. */
  sprints: v.array(widgetSprintSchema),
})

export type WidgetSprint = v.InferOutput<typeof widgetSprintSchema>

/** The data from which a widget's content can be computed for today and for any later date. */
export type WidgetSnapshot = v.InferOutput<typeof widgetSnapshotSchema>

type BaseContent = {
  title: string
  subtitle: string
  accessibilityLabel: string
  /** The deep link that a tap opens. */
  url: string
}

export type SprintContent = BaseContent & {
  kind: 'sprint'
  daysLeft: number
  daysLeftLabel: string
  donePercent: number
  doneLabel: string
}

export type MessageContent = BaseContent & { kind: 'noSprint' | 'locked' | 'noData' }

/** What a widget displays at one instant. No field is nullable: UserDefaults cannot store null. */
export type WidgetContent = SprintContent | MessageContent

export type WidgetPublisher = {
  /** Replaces the previous snapshot and redraws the installed widgets. */
  publish: (snapshot: WidgetSnapshot) => Promise<void>
}
