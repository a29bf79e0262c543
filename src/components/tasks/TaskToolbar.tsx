import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import ListChecks from 'lucide-react-native/icons/list-checks'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactNode } from 'react'
import { IconButton } from '@/components/shared/Button'
import { Chip } from '@/components/shared/Chip'
import { EmptyState } from '@/components/shared/EmptyState'
import { Hint } from '@/components/shared/Field'
import { OptionSheet, type Option } from '@/components/shared/OptionSheet'
import { Row, Stack } from '@/components/shared/Stack'
import type { TaskList } from '@/hooks/useTaskList'
import type { Member } from '@/types/records'
import { NO_FILTER } from '@/utils/taskFilter'
import { STATUS_OPTIONS } from './statusLooks'
import { personOption, UNASSIGNED } from './taskOptions'

type FilterProps<T> = {
  title: string
  /** The first lets everything through. */
  options: readonly Option<T>[]
  value: T
  onPick: (value: T) => void
}

function FilterChip<T>(props: FilterProps<T>): ReactNode {
  const [open, setOpen] = useState(false)
  const chosen = props.options.find(({ value }) => value === props.value)
  return (
    <>
      <Chip
        label={chosen?.title ?? props.title}
        checked={chosen !== props.options[0]}
        onPress={() => setOpen(true)}
      />
      {open && <OptionSheet {...props} onClose={() => setOpen(false)} />}
    </>
  )
}

/** Above a task list: its filters, and the ways into selecting and reordering. */
export function TaskToolbar({
  list,
  people,
}: {
  list: TaskList
  people: readonly Member[]
}): ReactNode {
  const { filter, narrow, mode, setMode } = list
  if (list.all.length === 0) return null
  if (mode === 'reorder') return <Hint>The highest priority is at the top.</Hint>
  return (
    <>
      <Row wrap>
        <FilterChip
          title="Filter by person"
          options={[
            { value: undefined, title: 'Everyone' },
            UNASSIGNED,
            ...people.map(personOption),
          ]}
          value={filter.assigneeId}
          onPick={(assigneeId) => narrow({ assigneeId })}
        />
        <FilterChip
          title="Filter by status"
          options={[{ value: null, title: 'Any status' }, ...STATUS_OPTIONS]}
          value={filter.status}
          onPick={(status) => narrow({ status })}
        />
        <Stack fill />
        {mode === 'edit' && (
          <Row>
            <IconButton
              label="Reorder tasks"
              icon={ArrowUpDown}
              onPress={() => setMode('reorder')}
            />
            <IconButton
              label="Select tasks to move"
              icon={ListChecks}
              onPress={() => setMode('select')}
            />
          </Row>
        )}
      </Row>
      {list.shown.length === 0 && (
        <EmptyState
          icon={SearchX}
          title="No tasks match"
          text="Try other words, or clear the filters."
          action={{ label: 'Show all tasks', onPress: () => narrow(NO_FILTER) }}
        />
      )}
    </>
  )
}
