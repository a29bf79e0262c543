export const MAX_AMOUNT = 9999
export const MAX_NAME_LENGTH = 60
export const MAX_ROLE_LENGTH = 40
export const MAX_TITLE_LENGTH = 255
export const MAX_SPRINT_DAYS = 366
export const FIRST_DATE = '2000-01-01'
export const LAST_DATE = '2099-12-31'

export const FREE_SPRINTS = 2
export const FREE_TEAMS = 1

export const STRETCHED_PERCENT = 90
export const BEHIND_POINTS = 20
export const MAX_BURNED_PERCENT = 999

export const PURGE_AFTER_DAYS = 30
export const DAY_MS = 86_400_000
