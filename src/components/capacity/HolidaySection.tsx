import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { Button, IconButton } from '@/components/shared/Button'
import { Hint } from '@/components/shared/Field'
import { ListRow } from '@/components/shared/ListRow'
import { PagedRows } from '@/components/shared/PagedRows'
import { Section } from '@/components/shared/Section'
import { usePlanner } from '@/hooks/usePlanner'
import { useToday } from '@/hooks/useViewpoint'
import { pickFile } from '@/services/files/pickFile'
import type { Roster } from '@/types/plan'
import type { Holiday } from '@/types/records'
import { dateText } from '@/utils/dateText'
import { upcomingFirst } from '@/utils/lists'
import { MAX_CALENDAR_MEGABYTES, readCalendarFile } from '@/utils/readHolidays'
import { listText } from '@/utils/words'
import { HolidayImportSheet, type OfferedDay } from './HolidayImportSheet'
import { HolidaySheet } from './HolidaySheet'

function detailOf(holiday: Holiday, roster: Roster): string {
  const exempt = roster.members.filter(({ id }) => holiday.exemptMemberIds.includes(id))
  const except = exempt.length > 0 ? ` · not for ${listText(exempt.map(({ name }) => name))}` : ''
  return dateText(holiday.date, 'full') + except
}

export function HolidaySection({ roster }: { roster: Roster }): ReactNode {
  const today = useToday()
  const { newId } = usePlanner()
  const [open, setOpen] = useState<{ id: string | null } | null>(null)
  const [offered, setOffered] = useState<OfferedDay[] | null>(null)
  const [problem, setProblem] = useState<string | null>(null)

  async function importCalendar(): Promise<void> {
    const file = await pickFile(MAX_CALENDAR_MEGABYTES)
    const days = file?.ok ? readCalendarFile(file.value.bytes, today) : file
    setProblem(days?.ok === false ? days.message : null)
    if (days?.ok) setOffered(days.value.map((day) => ({ ...day, id: newId() })))
  }

  const actions = (
    <>
      <Button label="Import .ics" kind="link" onPress={() => void importCalendar()} />
      <IconButton
        label="New holiday"
        icon={Plus}
        kind="dark"
        onPress={() => setOpen({ id: null })}
      />
    </>
  )
  return (
    <Section title="Holidays" actions={actions}>
      {problem !== null && (
        <Banner alert tone="over" title="Nothing was imported" detail={problem} />
      )}
      {roster.holidays.length === 0 && (
        <Hint>None yet. Add the days that the whole team has off.</Hint>
      )}
      <PagedRows
        items={upcomingFirst(roster.holidays, ({ date }) => date, today)}
        pageSize={6}
        draw={(holiday) => (
          <ListRow
            key={holiday.id}
            title={holiday.name}
            detail={detailOf(holiday, roster)}
            onPress={() => setOpen(holiday)}
          />
        )}
      />
      {open && (
        <HolidaySheet
          roster={roster}
          holiday={roster.holidays.find(({ id }) => id === open.id) ?? null}
          onClose={() => setOpen(null)}
        />
      )}
      {offered && (
        <HolidayImportSheet roster={roster} days={offered} onClose={() => setOffered(null)} />
      )}
    </Section>
  )
}
