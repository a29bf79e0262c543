export type WidgetPublisher = object
