import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { BUTTON_HEIGHT, RADIUS, SPACE } from '@/constants/layout'
import type { Colour } from '@/constants/palette'
import { themedStyles } from '@/hooks/usePalette'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Press } from './Press'
import { Stack } from './Stack'

type Content = {
  title: string
  detail?: string | null
  icon?: LucideIcon
  /** Of the icon and title. */
  colour?: Colour
  detailColour?: Colour
  leading?: ReactNode
  trailing?: ReactNode
}

function RowContent(props: Content): ReactNode {
  const { title, detail, icon, colour, detailColour = 'muted', leading, trailing } = props
  return (
    <>
      {leading}
      {icon && <Icon of={icon} colour={colour} />}
      <Stack fill>
        <AppText type="strong" colour={colour}>
          {title}
        </AppText>
        {detail ? (
          <AppText type="support" colour={detailColour}>
            {detail}
          </AppText>
        ) : null}
      </Stack>
      {trailing}
    </>
  )
}

type ListRowProps = Content & { onPress?: () => void; disabled?: boolean }

/** A row for a `RowCard`. With `onPress` it is a button, and ends in a chevron unless `trailing` is set. */
export function ListRow({ onPress, disabled, ...content }: ListRowProps): ReactNode {
  const styles = useStyles()
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    )
  }
  return (
    <Press label={null} onPress={onPress} disabled={disabled} style={styles.row}>
      <RowContent trailing={<Icon of={ChevronRight} size={18} colour="muted" />} {...content} />
    </Press>
  )
}

type ChoiceRowProps = Content & {
  role: 'switch' | 'checkbox' | 'radio'
  checked: boolean
  onChange: (checked: boolean) => void
  disabled?: boolean
}

/** A row that is one big switch, checkbox or radio button. */
export function ChoiceRow({
  role,
  checked,
  onChange,
  disabled,
  ...content
}: ChoiceRowProps): ReactNode {
  const styles = useStyles()
  return (
    <Press
      label={null}
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      {role === 'checkbox' && <Tick checked={checked} />}
      <RowContent {...content} />
      {role === 'radio' && <Tick checked={checked} round />}
      {role === 'switch' && (
        <View style={[styles.track, checked && styles.trackOn]}>
          <View style={[styles.knob, checked && styles.knobOn]} />
        </View>
      )}
    </Press>
  )
}

export function Tick({ checked, round }: { checked: boolean; round?: boolean }): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.tick, round && styles.round, checked && styles.ticked]}>
      {checked && <Icon of={Check} size={15} colour="onAccent" />}
    </View>
  )
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  knob: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.surface },
  knobOn: { backgroundColor: palette.onAccent },
  tick: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: palette.outline,
  },
  round: { borderRadius: RADIUS.pill },
  ticked: { backgroundColor: palette.accent, borderColor: palette.accent },
}))
