export const DEFAULT_ROLE = 'Team member'
/** ISO weekdays, Monday = 1. */
export const DEFAULT_WORKDAYS = [1, 2, 3, 4, 5]
export const DEFAULT_HOURS_PER_DAY = 8
export const DEFAULT_SPRINT_DAYS = 14
/** For a team that gets its first member before its name. */
export const DEFAULT_TEAM_NAME = 'My team'
export const DEFAULT_HOLIDAY_NAME = 'Holiday'
