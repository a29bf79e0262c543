import CalendarDays from 'lucide-react-native/icons/calendar-days'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import type { Option } from '@/components/shared/OptionSheet'
import type { WrapUpForm } from '@/hooks/useWrapUpForm'
import type { IsoDate } from '@/types/fields'
import { rangeText } from '@/utils/dateText'
import type { SprintDraft } from '@/utils/nextSprint'
import { sprintState } from '@/utils/sprintState'
import { datesProblem } from '@/utils/validate'
import { STATE_NAMES, UNIT_NAMES } from '@/utils/words'

/** `value` is a sprint id, or null for no next sprint. */
type NextSprintOption = Option<string | null>

export const NO_SPRINT_OPTION: NextSprintOption = {
  value: null,
  title: 'No next sprint',
  icon: CalendarOff,
}

function formatDetail(stateName: string, sprint: SprintDraft, today: IsoDate): string {
  const dates = datesProblem(sprint) === null ? [rangeText(sprint, today)] : []
  return [stateName, ...dates, UNIT_NAMES[sprint.unit]].join(' · ')
}

/** The existing successors, then the sprint that the wrap-up would create, then no sprint. */
export function getNextSprintOptions(form: WrapUpForm, today: IsoDate): NextSprintOption[] {
  const successorOptions = form.successors.map((sprint) => ({
    value: sprint.id,
    title: sprint.name,
    detail: formatDetail(STATE_NAMES[sprintState(sprint, today)], sprint, today),
    icon: CalendarDays,
  }))
  const draftOption = {
    value: form.draftId,
    title: form.draft.values.name.trim() || 'New sprint',
    detail: formatDetail('New', form.draft.values, today),
    icon: CalendarPlus,
  }
  return [...successorOptions, draftOption, NO_SPRINT_OPTION]
}
