import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import Users from 'lucide-react-native/icons/users'
import { memo, useState, type ReactNode } from 'react'
import { IconButton } from '@/components/shared/Button'
import { ConfirmDialog } from '@/components/shared/Dialog'
import { MenuSheet } from '@/components/shared/OptionSheet'
import { useAppNavigation, useGoBack } from '@/hooks/useAppNavigation'
import { usePlanner } from '@/hooks/usePlanner'
import { useTables } from '@/hooks/useTables'
import type { Sprint } from '@/types/records'
import { isUnfinished, tasksIn } from '@/utils/backlog'
import { deletion, edit } from '@/utils/edits/recordEdits'
import { counted } from '@/utils/words'

function DeleteSprintDialog({
  sprint,
  onCancel,
}: {
  sprint: Sprint
  onCancel: () => void
}): ReactNode {
  const { commit } = usePlanner()
  const goBack = useGoBack()
  const unfinished = useTables((tables) => tasksIn(tables, sprint.id).filter(isUnfinished).length)
  const returned = ` ${counted(unfinished, 'unfinished task returns', 'unfinished tasks return')} to the backlog.`
  return (
    <ConfirmDialog
      title={`Delete ${sprint.name}?`}
      message={`Its capacities and finished work are deleted with it.${unfinished > 0 ? returned : ''}`}
      confirmLabel="Delete"
      destructive
      onCancel={onCancel}
      onConfirm={() => {
        goBack()
        commit([deletion('sprints', sprint.id)], { undoable: 'Sprint deleted' })
      }}
    />
  )
}

/** The actions in Sprint Detail's header. */
export const SprintMenu = memo(function SprintMenu({ sprint }: { sprint: Sprint }): ReactNode {
  const { id: sprintId, teamId, archived } = sprint
  const navigation = useAppNavigation()
  const { commit } = usePlanner()
  const [open, setOpen] = useState<'menu' | 'delete' | null>(null)
  const close = (): void => setOpen(null)

  return (
    <>
      <IconButton
        label={archived ? 'Unarchive' : 'Archive'}
        icon={archived ? ArchiveRestore : Archive}
        onPress={() =>
          commit([edit('sprints', sprintId, { archived: !archived })], {
            undoable: archived ? 'Taken out of the archive' : 'Moved to the archive',
          })
        }
      />
      <IconButton
        label="Share"
        icon={Share}
        onPress={() => navigation.setParams({ sheet: 'share' })}
      />
      <IconButton label="More actions" icon={Ellipsis} onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <MenuSheet
          title={sprint.name}
          onClose={close}
          items={[
            {
              title: 'Edit sprint',
              icon: Pencil,
              onPress: () => navigation.setParams({ sheet: 'edit' }),
            },
            {
              title: 'Plan next sprint',
              icon: CalendarPlus,
              onPress: () => navigation.navigate('WrapUp', { sprintId }),
            },
            {
              title: 'Edit team',
              icon: Users,
              onPress: () => navigation.navigate('TeamDetail', { teamId }),
            },
            {
              title: 'Team history',
              icon: ChartColumn,
              onPress: () => navigation.navigate('History', { teamId }),
            },
            { title: 'Delete', icon: Trash, colour: 'over', onPress: () => setOpen('delete') },
          ]}
        />
      )}
      {open === 'delete' && <DeleteSprintDialog sprint={sprint} onCancel={close} />}
    </>
  )
})
