import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { Banner } from '@/components/shared/Banner'
import { Button } from '@/components/shared/Button'
import { Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import { useStores } from '@/hooks/useStores'

/** Trouble with the device's storage. It stays in view on every screen. */
export function StorageBanners(): ReactNode {
  const { planner } = useStores()
  const saveFailed = useStore(planner, (state) => state.saveFailed)
  const setAside = useStore(planner, (state) => state.setAside)
  const retrySave = useStore(planner, (state) => state.retrySave)
  const { bottom } = useSafeAreaInsets()
  const [dismissed, setDismissed] = useState(false)
  const damaged = setAside > 0 && !dismissed
  if (!saveFailed && !damaged) return null

  return (
    <Stack gap="sm" style={[styles.frame, { marginBottom: bottom }]}>
      {saveFailed && (
        <Banner
          alert
          tone="over"
          title="Your latest changes are not saved yet"
          detail="This device’s storage is full or failing. Keep Loadline open and free some space, or make a backup in Settings."
        >
          <Button label="Retry" kind="secondary" small onPress={retrySave} />
        </Banner>
      )}
      {damaged && (
        <Banner
          alert
          tone="caution"
          title="Some saved records were damaged"
          detail="They were set aside, and the rest opened. Sync or a backup brings back what is missing."
        >
          <Button label="Dismiss" kind="secondary" small onPress={() => setDismissed(true)} />
        </Banner>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({ frame: { padding: SPACE.sm } })
