export const LINK_SCHEME = 'loadline'

// iOS and Android identify an installed widget by name. Renaming one removes it from home screens.
export const IOS_WIDGET_NAME = 'ActiveSprint'
export const ANDROID_WIDGET_NAMES = {
  small: 'ActiveSprintSmall',
  medium: 'ActiveSprintMedium',
} as const

/** WidgetKit renders every timeline entry up front, in a memory-limited extension process. */
export const MAX_TIMELINE_ENTRIES = 90
