import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from '@/components/shared/AppText'
import { Icon } from '@/components/shared/Icon'
import { Logo } from '@/components/shared/Logo'
import { Press } from '@/components/shared/Press'
import { Row, Stack } from '@/components/shared/Stack'
import { RADIUS, RAIL_WIDTH, SPACE, TOUCH } from '@/constants/layout'
import { themedStyles } from '@/hooks/usePalette'
import { TABS, type TabBarProps } from './tabs'

export function SideRail({ current, onSelect }: TabBarProps): ReactNode {
  const styles = useStyles()
  const { top, left } = useSafeAreaInsets()
  return (
    <View style={[styles.rail, { paddingTop: top + SPACE.lg, paddingLeft: left + SPACE.md }]}>
      <Row style={styles.brand}>
        <Logo />
        <AppText type="sheetTitle">Loadline</AppText>
      </Row>
      <Stack gap="xs" role="tablist" aria-orientation="vertical">
        {TABS.map(({ name, icon }) => {
          const colour = name === current ? 'onAccent' : 'muted'
          return (
            <Press
              key={name}
              role="tab"
              label={name}
              aria-selected={name === current}
              onPress={() => onSelect(name)}
              style={[styles.tab, name === current && styles.current]}
            >
              <Row gap="md">
                <Icon of={icon} colour={colour} />
                <AppText type="strong" colour={colour}>
                  {name}
                </AppText>
              </Row>
            </Press>
          )
        })}
      </Stack>
    </View>
  )
}

const useStyles = themedStyles((palette) => ({
  rail: {
    gap: SPACE.xl,
    minWidth: RAIL_WIDTH,
    paddingRight: SPACE.md,
    borderRightWidth: 1,
    borderRightColor: palette.border,
    backgroundColor: palette.surface,
  },
  brand: { minHeight: TOUCH, paddingHorizontal: SPACE.sm },
  tab: { paddingHorizontal: SPACE.lg, borderRadius: RADIUS.pill },
  current: { backgroundColor: palette.accent },
}))
