import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { IconButton } from '@/components/shared/Button'
import { ConfirmDialog } from '@/components/shared/Dialog'
import { useGoBack } from '@/hooks/useAppNavigation'
import { usePlanner } from '@/hooks/usePlanner'
import type { Roster } from '@/types/plan'
import { tasksIn } from '@/utils/backlog'
import { deletion } from '@/utils/edits/recordEdits'
import { teamSprintsOf } from '@/utils/plans'
import { counted, listText } from '@/utils/words'

export function DeleteTeam({ roster }: { roster: Roster }): ReactNode {
  const { team, members } = roster
  const { commit, tables } = usePlanner()
  const goBack = useGoBack()
  const [cascade, setCascade] = useState<string | null>(null)

  function remove(): void {
    goBack()
    commit([deletion('teams', team.id)], { undoable: 'Team deleted' })
  }

  function ask(): void {
    const sprints = teamSprintsOf(tables(), team.id)
    const tasks = sprints.flatMap(({ id }) => tasksIn(tables(), id)).length
    const parts = [counted(members.length, 'member'), counted(sprints.length, 'sprint')]
    if (sprints.length === 0) remove()
    else setCascade(listText(tasks > 0 ? [...parts, counted(tasks, 'task')] : parts))
  }

  return (
    <>
      <IconButton label="Delete team" icon={Trash} onPress={ask} />
      {cascade !== null && (
        <ConfirmDialog
          title={`Delete ${team.name}?`}
          message={`Its ${cascade} are deleted with it.`}
          confirmLabel="Delete"
          destructive
          onConfirm={remove}
          onCancel={() => setCascade(null)}
        />
      )}
    </>
  )
}
