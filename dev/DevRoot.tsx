import { useState, type ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { PALETTES } from '@/constants/palette'
import type { Services } from '@/types/services'
import { App } from '../App'
import { LoginPicker } from './cloud/LoginPicker'
import { DevPanel } from './DevPanel'
import type { LocalBilling } from './localBilling'

export type DevServices = Services & { billing: LocalBilling }

/** The app, with the dev panel beside it behind a handle in the page's margin. */
export function DevRoot({ services }: { services: DevServices }): ReactNode {
  const [open, setOpen] = useState(false)
  const [launches, setLaunches] = useState(0)
  return (
    <View style={styles.root}>
      <App key={launches} services={services} />
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={4}
        onPress={() => setOpen(true)}
        style={styles.handle}
      />
      {open && (
        <DevPanel
          services={services}
          relaunch={() => setLaunches((count) => count + 1)}
          onClose={() => setOpen(false)}
        />
      )}
      <LoginPicker />
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  handle: {
    position: 'absolute',
    top: '45%',
    left: 0,
    width: 10,
    height: 56,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: PALETTES.light.outline,
    opacity: 0.5,
  },
})
