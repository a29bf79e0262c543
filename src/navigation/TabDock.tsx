import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from '@/components/shared/AppText'
import { Icon } from '@/components/shared/Icon'
import { Press } from '@/components/shared/Press'
import { DIALOG_WIDTH, RADIUS, SPACE } from '@/constants/layout'
import { themedStyles } from '@/hooks/usePalette'
import { TABS, type TabBarProps } from './tabs'

export function TabDock({ current, onSelect }: TabBarProps): ReactNode {
  const styles = useStyles()
  const bottom = Math.max(useSafeAreaInsets().bottom + SPACE.xs, SPACE.lg)
  return (
    <View style={[styles.berth, { bottom }]}>
      <View role="tablist" style={styles.dock}>
        {TABS.map(({ name, icon }) => {
          const colour = name === current ? 'onAccent' : 'onDock'
          return (
            <Press
              key={name}
              role="tab"
              label={name}
              aria-selected={name === current}
              onPress={() => onSelect(name)}
              style={[styles.tab, name === current && styles.current]}
            >
              <Icon of={icon} colour={colour} />
              <AppText type="tab" colour={colour} allowFontScaling={false}>
                {name}
              </AppText>
            </Press>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = themedStyles((palette) => ({
  berth: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: DIALOG_WIDTH,
    paddingHorizontal: SPACE.lg,
  },
  dock: {
    flexDirection: 'row',
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.dock,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 1,
    minWidth: 56,
    minHeight: 50,
    borderRadius: RADIUS.pill,
  },
  current: { backgroundColor: palette.accent },
}))
