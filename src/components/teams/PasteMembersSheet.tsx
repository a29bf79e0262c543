import { useMemo, useState, type ReactNode } from 'react'
import { PasteField } from '@/components/import/PasteField'
import { Avatar } from '@/components/shared/Avatar'
import { Button } from '@/components/shared/Button'
import { ListRow } from '@/components/shared/ListRow'
import { PagedRows } from '@/components/shared/PagedRows'
import { Section } from '@/components/shared/Section'
import { Sheet } from '@/components/shared/Sheet'
import { usePlanner } from '@/hooks/usePlanner'
import type { Roster } from '@/types/plan'
import { newMembers } from '@/utils/edits/memberEdits'
import { readMembers } from '@/utils/import/readMembers'
import { problemOf } from '@/utils/validate'
import { counted } from '@/utils/words'

const PAGE_SIZE = 20

type Props = { roster: Roster; onClose: () => void }

export function PasteMembersSheet({ roster, onClose }: Props): ReactNode {
  const { commit, tables, newId } = usePlanner()
  const [text, setText] = useState('')
  const reading = useMemo(
    () =>
      readMembers(
        text,
        roster.members.map(({ name }) => name),
      ),
    [text, roster],
  )
  const { members, skipped } = reading.ok ? reading.value : { members: [], skipped: [] }

  function addMembers(): void {
    const people = members.map((member) => ({ ...member, id: newId() }))
    const undoable = `${counted(people.length, 'member')} added`
    if (commit(newMembers(tables(), roster.team.id, people), { undoable }).ok) onClose()
  }

  const footer = (
    <>
      <Button label="Cancel" kind="secondary" onPress={onClose} />
      <Button
        label={members.length > 0 ? `Add ${counted(members.length, 'member')}` : 'Add members'}
        grow
        disabled={members.length === 0}
        onPress={addMembers}
      />
    </>
  )
  return (
    <Sheet title="Paste a list" dirty={text.trim() !== ''} footer={footer} onClose={onClose}>
      <PasteField
        label="Names"
        placeholder={'Asha Rao, Backend\nBen Okafor, iOS\nCarla'}
        hint="One person on each line. A role can follow a comma."
        lineCount={5}
        text={text}
        error={problemOf(reading)}
        onChange={setText}
      />
      {members.length > 0 && (
        <Section title={`To add · ${members.length}`}>
          <PagedRows
            items={members}
            pageSize={PAGE_SIZE}
            draw={({ name, role }) => (
              <ListRow key={name} leading={<Avatar name={name} />} title={name} detail={role} />
            )}
          />
        </Section>
      )}
      {skipped.length > 0 && (
        <Section title={`Skipped · ${skipped.length}`}>
          <PagedRows
            items={[...skipped.entries()]}
            pageSize={PAGE_SIZE}
            draw={([index, { row, title, reason }]) => (
              <ListRow
                key={index}
                title={title || `Line ${row}`}
                detail={reason}
                detailColour="ended"
              />
            )}
          />
        </Section>
      )}
    </Sheet>
  )
}
