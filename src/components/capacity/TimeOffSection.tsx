import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { IconButton } from '@/components/shared/Button'
import { Hint } from '@/components/shared/Field'
import { ListRow } from '@/components/shared/ListRow'
import { PagedRows } from '@/components/shared/PagedRows'
import { Section } from '@/components/shared/Section'
import { useToday } from '@/hooks/useViewpoint'
import type { DateRange } from '@/types/fields'
import type { Roster } from '@/types/plan'
import type { Member } from '@/types/records'
import { covers } from '@/utils/calendar'
import { rangeText } from '@/utils/dateText'
import { upcomingFirst } from '@/utils/lists'
import { TimeOffSheet } from './TimeOffSheet'

type Props = {
  roster: Roster
  members?: readonly Member[]
  /** Lists only the time off that touches these dates. */
  within?: DateRange
}

export function TimeOffSection({ roster, members = roster.members, within }: Props): ReactNode {
  const today = useToday()
  const [open, setOpen] = useState<{ id: string | null } | null>(null)
  if (members.length === 0) return null
  const ranges = members
    .flatMap(({ id, name }) => roster.timeOff.get(id)?.map((range) => ({ ...range, name })) ?? [])
    .filter(
      (range) => !within || covers(within, range.startDate) || covers(range, within.startDate),
    )

  return (
    <Section
      title="Time off"
      actions={
        <IconButton
          label="New time off"
          icon={Plus}
          kind="dark"
          onPress={() => setOpen({ id: null })}
        />
      }
    >
      {ranges.length === 0 && (
        <Hint>None yet. Time off is entered once, and counts in every sprint it touches.</Hint>
      )}
      <PagedRows
        items={upcomingFirst(ranges, ({ endDate }) => endDate, today)}
        pageSize={8}
        draw={(range) => (
          <ListRow
            key={range.id}
            title={range.name}
            detail={`${rangeText(range, today)}${range.halfDay ? ' · half days' : ''}`}
            onPress={() => setOpen(range)}
          />
        )}
      />
      {open && (
        <TimeOffSheet
          members={members}
          timeOff={ranges.find(({ id }) => id === open.id) ?? null}
          firstDate={within && !covers(within, today) ? within.startDate : today}
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  )
}
