import WifiOff from 'lucide-react-native/icons/wifi-off'
import { createElement, useEffect, type ComponentType, type ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { weakMapMemoize } from 'reselect'
import { create } from 'zustand'
import { FullScreenMessage } from '@/components/app/FullScreenMessage'
import { usePalette } from '@/hooks/usePalette'
import type { LATER_SCREENS } from './laterScreens'

type Screens = typeof LATER_SCREENS

const useChunk = create<{ screens: Screens | null; failed: boolean }>(() => ({
  screens: null,
  failed: false,
}))

/** Fetches every screen but the Dashboard, with the sheet and animation libraries that they use. */
export function loadLaterScreens(): void {
  if (useChunk.getState().screens) return
  useChunk.setState({ failed: false })
  import('./laterScreens').then(
    (chunk) => useChunk.setState({ screens: chunk.LATER_SCREENS }),
    () => useChunk.setState({ failed: true }),
  )
}

function Waiting(): ReactNode {
  const failed = useChunk((state) => state.failed)
  const palette = usePalette()
  useEffect(() => loadLaterScreens(), [])
  if (!failed) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={palette.muted}
        style={StyleSheet.absoluteFill}
      />
    )
  }
  return (
    <FullScreenMessage
      icon={WifiOff}
      title="This screen did not load"
      text="Check the connection. Your plans are safe on this device."
      action={{ label: 'Try again', onPress: loadLaterScreens }}
    />
  )
}

/** A screen from that chunk. `lazy` would hold each one back for 300 ms on its first visit. */
export const deferred = weakMapMemoize(
  (name: keyof Screens): ComponentType =>
    function Deferred(props) {
      const screens = useChunk((state) => state.screens)
      return screens ? createElement(screens[name] as ComponentType, props) : <Waiting />
    },
)
