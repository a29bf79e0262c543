import BottomSheet, { BottomSheetView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import { useState, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RADIUS, SPACE } from '@/constants/layout'
import { useKeyboardShown } from '@/hooks/useKeyboardShown'
import { themedStyles } from '@/hooks/usePalette'
import { Overlay } from './Overlay'
import { Panel, type PanelProps } from './Panel'

const HANDLE_HEIGHT = 28
const SLIDE = { duration: 220 }

// The library's own handle and background call themselves sliders, which they are not.
function Handle(): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  )
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />
}

/** The bottom sheet behind `Sheet`. It is as tall as its content, up to the room that is free. */
export function Drawer({
  swipeToClose,
  ...panel
}: PanelProps & { swipeToClose: boolean }): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [room, setRoom] = useState(useWindowDimensions().height)
  const bounds = {
    maxHeight: room - insets.top - HANDLE_HEIGHT - SPACE.lg,
    paddingBottom: useKeyboardShown() ? 0 : insets.bottom,
  }
  return (
    <Overlay label={panel.title} onClose={panel.onClose}>
      <GestureHandlerRootView
        style={styles.stage}
        onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          // Attached, it sits in a clipping box, which a browser scrolls when the focus moves in.
          detached
          enableContentPanningGesture={false}
          enableOverDrag={false}
          enablePanDownToClose={swipeToClose}
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={panel.onClose}
        >
          <BottomSheetView style={bounds}>
            <Panel {...panel} />
          </BottomSheetView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  )
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, pointerEvents: 'box-none' },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 38, height: 4, borderRadius: RADIUS.pill, backgroundColor: palette.border },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
}))
