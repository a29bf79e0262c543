import { useEffect, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, type TextInput } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ProOnly } from '@/components/paywall/ProOnly'
import { Button } from '@/components/shared/Button'
import { Hint } from '@/components/shared/Field'
import { Gone } from '@/components/shared/Gone'
import { TextField } from '@/components/shared/Input'
import { BackButton, Page, PageList } from '@/components/shared/Page'
import { Section } from '@/components/shared/Section'
import { Stack } from '@/components/shared/Stack'
import { DeleteTeam } from '@/components/teams/DeleteTeam'
import { MemberRow } from '@/components/teams/MemberRow'
import { NewMemberField } from '@/components/teams/NewMemberField'
import { PasteMembersSheet } from '@/components/teams/PasteMembersSheet'
import { TeamLinks } from '@/components/teams/TeamLinks'
import { DEFAULT_TEAM_NAME } from '@/constants/defaults'
import { SPACE } from '@/constants/layout'
import { useTextDraft } from '@/hooks/useInlineDraft'
import { useListScroll } from '@/hooks/useListScroll'
import { usePlanner } from '@/hooks/usePlanner'
import { useTables } from '@/hooks/useTables'
import { useIsPro } from '@/hooks/useViewpoint'
import { nameSchema } from '@/types/fields'
import type { Roster } from '@/types/plan'
import type { Member } from '@/types/records'
import type { ScreenProps } from '@/types/routes'
import { edit } from '@/utils/edits/recordEdits'
import { rosterOf } from '@/utils/plans'
import { takesPro } from '@/utils/tier'

/** A new team has no roster until its name or first member is saved. */
function TeamEditor({ teamId, roster }: { teamId: string; roster: Roster | null }): ReactNode {
  const members = roster?.members ?? []
  const name = useTextDraft(
    roster?.team.name ?? '',
    (text) => edit('teams', teamId, { name: text }),
    nameSchema,
  )
  const { commit, tables } = usePlanner()
  const listScroll = useListScroll<Member>()
  const memberInput = useRef<TextInput>(null)
  const [pasting, setPasting] = useState(false)

  function openPasteSheet(): void {
    // A tap does not blur the name field on a phone, so its draft is saved here.
    if (!name.finish()) return
    if (!rosterOf(tables(), teamId)) commit([edit('teams', teamId, { name: DEFAULT_TEAM_NAME })])
    setPasting(true)
  }

  const header = (
    <Stack gap="sm" style={styles.header}>
      <TextField
        {...name.input}
        label="Team name"
        placeholder="Such as Checkout"
        autoFocus={!roster}
        keepFocus={members.length === 0}
        problem={name.problem}
        onSubmitEditing={() => {
          if (name.finish() && members.length === 0) memberInput.current?.focus()
        }}
      />
      <Section
        title={`Members · ${members.length}`}
        actions={<Button label="Paste a list" kind="link" onPress={openPasteSheet} />}
      />
      {members.length === 0 && (
        <Hint>Type a name below and press Enter. Members never need to sign in.</Hint>
      )}
    </Stack>
  )
  return (
    <Page
      title={roster ? 'Team' : 'New team'}
      leading={<BackButton />}
      actions={roster && <DeleteTeam roster={roster} />}
      footer={
        <NewMemberField
          teamId={teamId}
          input={memberInput}
          onAdded={() => listScroll.scrollToIndex(members.length)}
        />
      }
    >
      <GestureHandlerRootView>
        <PageList
          {...listScroll.listProps}
          data={members}
          renderItem={({ item, index }) => (
            <MemberRow member={item} first={index === 0} last={index === members.length - 1} />
          )}
          ListHeaderComponent={header}
          ListFooterComponent={roster && <TeamLinks roster={roster} />}
        />
      </GestureHandlerRootView>
      {pasting && roster && <PasteMembersSheet roster={roster} onClose={() => setPasting(false)} />}
    </Page>
  )
}

export function TeamDetailScreen({ route, navigation }: ScreenProps<'TeamDetail'>): ReactNode {
  const linkedId = route.params?.teamId
  const [freshId] = useState(usePlanner().newId)
  const teamId = linkedId ?? freshId
  const roster = useTables((tables) => rosterOf(tables, teamId))
  const atLimit = useTables((tables) => takesPro(tables, 'teams'))
  const isPro = useIsPro()
  const justSaved = roster !== null && !linkedId

  useEffect(() => {
    if (justSaved) navigation.setParams({ teamId })
  }, [justSaved, navigation, teamId])

  if (!roster && linkedId) return <Gone what="team" />
  if (!roster && atLimit && !isPro) return <ProOnly title="New team" reason="teams" />
  return <TeamEditor key={teamId} teamId={teamId} roster={roster} />
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.xs } })
