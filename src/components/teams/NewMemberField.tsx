import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode, type RefObject } from 'react'
import { StyleSheet, type TextInput } from 'react-native'
import { IconButton } from '@/components/shared/Button'
import { Problem } from '@/components/shared/Field'
import { Input } from '@/components/shared/Input'
import { Row, Stack } from '@/components/shared/Stack'
import { DEFAULT_TEAM_NAME } from '@/constants/defaults'
import { TOUCH } from '@/constants/layout'
import { useLayout } from '@/hooks/useLayout'
import { usePlanner } from '@/hooks/usePlanner'
import { newMembers } from '@/utils/edits/memberEdits'
import { edit } from '@/utils/edits/recordEdits'
import { rosterOf } from '@/utils/plans'
import { findEntry } from '@/utils/tables'

type Props = { teamId: string; input: RefObject<TextInput | null>; onAdded: () => void }

/** Enter adds the member and is ready for the next. */
export function NewMemberField({ teamId, input, onAdded }: Props): ReactNode {
  const { commit, tables, newId } = usePlanner()
  const { cramped } = useLayout()
  const [memberId, setMemberId] = useState(newId)
  const [name, setName] = useState('')
  const [problem, setProblem] = useState<string | null>(null)

  function add(): void {
    // A double tap calls this twice before a re-render, with the same `memberId`.
    if (findEntry(tables(), 'members', memberId)) return
    const team = rosterOf(tables(), teamId)
      ? []
      : [edit('teams', teamId, { name: DEFAULT_TEAM_NAME })]
    const member = newMembers(tables(), teamId, [{ id: memberId, name }])
    const outcome = commit([...team, ...member], { quiet: true })
    setProblem(outcome.ok ? null : outcome.message)
    input.current?.focus()
    if (!outcome.ok) return
    setMemberId(newId())
    setName('')
    requestAnimationFrame(onAdded)
  }

  return (
    <Stack fill gap="xs">
      <Row>
        <Input
          ref={input}
          label="New member name"
          placeholder={cramped ? 'Add a name' : 'Add a member'}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          keepFocus
          value={name}
          invalid={problem !== null}
          onChangeText={(text) => {
            setName(text)
            setProblem(null)
          }}
          onSubmitEditing={add}
          style={styles.input}
        />
        <IconButton label="Add member" icon={Plus} kind="primary" onPress={add} />
      </Row>
      {problem !== null && <Problem text={problem} />}
    </Stack>
  )
}

const styles = StyleSheet.create({ input: { flex: 1, minHeight: TOUCH } })
