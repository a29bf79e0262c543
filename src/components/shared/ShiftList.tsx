import ArrowRight from 'lucide-react-native/icons/arrow-right'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACE } from '@/constants/layout'
import { usePlanner } from '@/hooks/usePlanner'
import type { LoadShift } from '@/types/plan'
import { formatSprintName } from '@/utils/sprintName'
import { counted, percentText } from '@/utils/words'
import { AppText } from './AppText'
import { Banner } from './Banner'
import { UtilizationBar } from './Bar'
import { Icon } from './Icon'
import { PagedRows } from './PagedRows'
import { Section } from './Section'
import { Row, Stack } from './Stack'

const PAGE = 8

function ShiftRow({ shift, name }: { shift: LoadShift; name: string }): ReactNode {
  const { before, after } = shift
  const was = percentText(before?.percent ?? 0)
  return (
    <Stack gap="xs" style={styles.row}>
      <Row spread wrap>
        <AppText type="strong">{name}</AppText>
        <Row>
          <AppText type="figure" colour={before?.over ? 'over' : 'muted'}>
            {was}
          </AppText>
          <Icon of={ArrowRight} size={14} />
          <AppText type="strong" colour={after.over ? 'over' : 'text'}>
            {percentText(after.percent)}
          </AppText>
        </Row>
      </Row>
      <UtilizationBar label={`${name}, from ${was} to`} percent={after.percent} />
    </Stack>
  )
}

/** "What this does": each person's utilization before and after an edit that is not saved yet. */
export function ShiftList({ shifts }: { shifts: readonly LoadShift[] }): ReactNode {
  const { tables } = usePlanner()
  const changed = shifts.filter(({ before, after }) => (before?.percent ?? 0) !== after.percent)
  if (changed.length === 0) return null
  const severalSprints = new Set(changed.map(({ sprint }) => sprint.id)).size > 1
  const newlyOver = changed.filter(({ before, after }) => after.over && !before?.over)
  const people = new Set(newlyOver.map(({ after }) => after.member.id)).size
  const more = shifts.some(({ before }) => before?.over) ? 'more ' : ''
  // In a long list, those who end up over must not hide behind "Show more".
  const shown =
    changed.length > PAGE
      ? [...changed].sort((a, b) => Number(b.after.over) - Number(a.after.over))
      : changed
  return (
    <Section title="What this does">
      <PagedRows
        items={shown}
        pageSize={PAGE}
        draw={(shift) => {
          const { member } = shift.after
          const name = severalSprints
            ? `${member.name} · ${formatSprintName(tables(), shift.sprint)}`
            : member.name
          return <ShiftRow key={shift.sprint.id + member.id} shift={shift} name={name} />
        }}
      />
      {people > 0 && (
        <Banner
          tone="over"
          title={`${counted(people, `${more}person goes`, `${more}people go`)} over capacity`}
        />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
})
