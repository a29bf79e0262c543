import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Lock from 'lucide-react-native/icons/lock'
import Users from 'lucide-react-native/icons/users'
import { useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { Banner } from '@/components/shared/Banner'
import { Button } from '@/components/shared/Button'
import { RowCard, useCardStyles } from '@/components/shared/Card'
import { Icon } from '@/components/shared/Icon'
import { ChoiceRow, ListRow } from '@/components/shared/ListRow'
import { OptionSheet } from '@/components/shared/OptionSheet'
import { Section } from '@/components/shared/Section'
import { Stack } from '@/components/shared/Stack'
import { SprintFields } from '@/components/sprints/SprintFields'
import { useTables } from '@/hooks/useTables'
import { useViewpoint } from '@/hooks/useViewpoint'
import type { WrapUpForm } from '@/hooks/useWrapUpForm'
import type { Sprint } from '@/types/records'
import type { InheritedCapacity } from '@/utils/edits/wrapUpEdits'
import { PAYWALL_REASONS, takesPro } from '@/utils/tier'
import { amountText, counted, listText } from '@/utils/words'
import { getNextSprintOptions, NO_SPRINT_OPTION } from './nextSprintOptions'

type Props = { sourceSprint: Sprint; form: WrapUpForm }

function formatCapacitySource(inherited: InheritedCapacity | null, sourceSprint: Sprint): string {
  if (!inherited) return 'As already set in that sprint'
  if (inherited.calculated) return 'Calculated from the team’s calendar'
  if (inherited.typedCapacities.length > 0) return `Copied from ${sourceSprint.name}`
  return 'Enter it in the next sprint'
}

/** Selects or edits the next sprint, and shows the capacity that it will have. */
export function NextSprintSection({ sourceSprint, form }: Props): ReactNode {
  const { wrapUp, draft, options, inheritedCapacity, preview } = form
  const { nextSprint } = wrapUp
  const { today, isPro } = useViewpoint()
  const cardStyles = useCardStyles()
  const isAtFreeLimit = useTables((tables) => !isPro && takesPro(tables, 'sprints'))
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const [isEditing, setIsEditing] = useState(false)

  const isNew = nextSprint?.isNew ?? false
  const sprintOptions = getNextSprintOptions(form, today)
  const selected = sprintOptions.find(({ value }) => value === nextSprint?.id) ?? NO_SPRINT_OPTION
  const overrides = inheritedCapacity?.calculated ? inheritedCapacity.typedCapacities : []
  const overrideTexts = overrides.map(
    ({ member, capacity }) => `${member.name} ${amountText(capacity, sourceSprint.unit)}`,
  )

  const editButton = isNew && !isEditing && (
    <Button label="Edit" name="Edit next sprint" kind="link" onPress={() => setIsEditing(true)} />
  )
  return (
    <Section title="Next sprint" actions={editButton}>
      <RowCard>
        <ListRow
          icon={selected.icon}
          title={selected.title}
          detail={selected.detail}
          trailing={<Icon of={ChevronDown} size={18} colour="muted" />}
          onPress={() => setIsPickerOpen(true)}
        />
        {isNew && isEditing && (
          <Stack style={cardStyles.padded}>
            <SprintFields
              hideTeam
              draft={draft.values}
              onChange={draft.change}
              onSubmit={() => Keyboard.dismiss()}
            />
          </Stack>
        )}
        {nextSprint && preview && (
          <ListRow
            icon={Users}
            title={
              preview.capacity > 0
                ? `Capacity ${amountText(preview.capacity, nextSprint.fields.unit)}`
                : 'No capacity yet'
            }
            detail={formatCapacitySource(inheritedCapacity, sourceSprint)}
          />
        )}
        {overrides.length > 0 && (
          <ChoiceRow
            role="switch"
            title={`Keep ${counted(overrides.length, 'typed figure')}`}
            detail={listText(overrideTexts)}
            checked={wrapUp.keepOverrides}
            onChange={(keepOverrides) => options.change({ keepOverrides })}
          />
        )}
      </RowCard>
      {isNew && isAtFreeLimit && (
        <Banner
          tone="info"
          icon={Lock}
          title="Another sprint needs Pro"
          detail={PAYWALL_REASONS.sprints}
        />
      )}
      {isPickerOpen && (
        <OptionSheet
          title="Next sprint"
          options={sprintOptions}
          value={selected.value}
          onPick={(nextSprintId) => options.change({ nextSprintId })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  )
}
