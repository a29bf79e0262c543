import { useState, type ReactNode } from 'react'
import { Button } from '@/components/shared/Button'
import { Hint } from '@/components/shared/Field'
import { ChoiceRow } from '@/components/shared/ListRow'
import { PagedRows } from '@/components/shared/PagedRows'
import { PreviewSheet } from '@/components/shared/PreviewSheet'
import { Row, Stack } from '@/components/shared/Stack'
import type { Roster } from '@/types/plan'
import { dateText } from '@/utils/dateText'
import { edit } from '@/utils/edits/recordEdits'
import type { CalendarDay } from '@/utils/readHolidays'
import { counted } from '@/utils/words'

export type OfferedDay = CalendarDay & { id: string }

type Props = { roster: Roster; days: readonly OfferedDay[]; onClose: () => void }

export function HolidayImportSheet({ roster, days, onClose }: Props): ReactNode {
  const [ticked, setTicked] = useState<readonly OfferedDay[]>([])
  const known = new Set(roster.holidays.map(({ date }) => date))
  const fresh = days.filter(({ date }) => !known.has(date))
  const edits = ticked.map(({ id, ...day }) =>
    edit('holidays', id, { ...day, teamId: roster.team.id }),
  )
  const all = ticked.length === fresh.length

  return (
    <PreviewSheet
      title="Pick holidays"
      edits={edits.length > 0 ? edits : null}
      confirmLabel={`Add ${counted(edits.length, 'holiday')}`}
      dirty={edits.length > 0}
      onClose={onClose}
    >
      <Row>
        <Stack fill>
          <Hint>
            Tick the days that the team has off. Public calendars also list ordinary days.
          </Hint>
        </Stack>
        <Button
          label={all ? 'Untick all' : 'Tick all'}
          kind="link"
          onPress={() => setTicked(all ? [] : fresh)}
        />
      </Row>
      <PagedRows
        items={days}
        draw={(day) => (
          <ChoiceRow
            key={day.id}
            role="checkbox"
            title={day.name}
            detail={`${dateText(day.date, 'full')}${known.has(day.date) ? ' · already a holiday' : ''}`}
            checked={known.has(day.date) || ticked.includes(day)}
            disabled={known.has(day.date)}
            onChange={(on) =>
              setTicked(on ? [...ticked, day] : ticked.filter((other) => other !== day))
            }
          />
        )}
      />
    </PreviewSheet>
  )
}
