import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Trash from 'lucide-react-native/icons/trash'
import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { AppText } from '@/components/shared/AppText'
import { Avatar } from '@/components/shared/Avatar'
import { IconButton } from '@/components/shared/Button'
import { CardSlice } from '@/components/shared/Card'
import { ValidationErrors } from '@/components/shared/Field'
import { Input } from '@/components/shared/Input'
import { Row, Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import { TYPE } from '@/constants/typography'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useTextDraft } from '@/hooks/useInlineDraft'
import { useLayout } from '@/hooks/useLayout'
import { themedStyles } from '@/hooks/usePalette'
import { usePlanner } from '@/hooks/usePlanner'
import { nameSchema, roleSchema } from '@/types/fields'
import type { Member } from '@/types/records'
import { deletion, edit } from '@/utils/edits/recordEdits'

type Props = { member: Member; first: boolean; last: boolean }

const SWIPE_WIDTH = 140

export const MemberRow = memo(function MemberRow({ member, first, last }: Props): ReactNode {
  const styles = useStyles()
  const navigation = useAppNavigation()
  const { commit } = usePlanner()
  const { cramped, textScale } = useLayout()
  const name = useTextDraft(
    member.name,
    (text) => edit('members', member.id, { name: text }),
    nameSchema,
  )
  const role = useTextDraft(
    member.role,
    (text) => edit('members', member.id, { role: text }),
    roleSchema,
  )
  const field = [styles.grow, { flexBasis: 150 * textScale }]

  function remove(): void {
    commit([deletion('members', member.id)], { undoable: `${member.name} deleted` })
  }

  return (
    <CardSlice first={first} last={last}>
      <Swipeable
        rightThreshold={SWIPE_WIDTH * 0.7}
        overshootRight={false}
        onSwipeableOpen={remove}
        renderRightActions={() => (
          <View aria-hidden style={styles.underlay}>
            <AppText type="strong" colour="over">
              Delete
            </AppText>
          </View>
        )}
      >
        <Stack style={styles.row}>
          <Row wrap style={styles.line}>
            {!cramped && <Avatar name={member.name} />}
            <View style={[field, styles.fields]}>
              <Input
                {...name.input}
                label={`Name of ${member.name}`}
                bare
                style={[field, styles.name]}
              />
              <Input
                {...role.input}
                label={`Role of ${member.name}`}
                bare
                style={[field, styles.role]}
              />
            </View>
            <View style={styles.fields}>
              <IconButton
                label={`Schedule of ${member.name}`}
                icon={CalendarClock}
                kind="plain"
                onPress={() => navigation.navigate('MemberSchedule', { memberId: member.id })}
              />
              <IconButton
                label={`Delete ${member.name}`}
                icon={Trash}
                kind="plain"
                onPress={remove}
              />
            </View>
          </Row>
          <ValidationErrors messages={[name.problem, role.problem]} />
        </Stack>
      </Swipeable>
    </CardSlice>
  )
})

const useStyles = themedStyles((palette) => ({
  row: { padding: SPACE.xs, paddingLeft: 14, backgroundColor: palette.surface },
  line: { justifyContent: 'flex-end', rowGap: 0 },
  fields: { flexDirection: 'row', flexWrap: 'wrap' },
  grow: { flexGrow: 1, flexShrink: 1 },
  name: { fontFamily: TYPE.strong.fontFamily },
  role: { color: palette.muted },
  underlay: {
    width: SWIPE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.overTint,
  },
}))
