import BottomSheet, { BottomSheetView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import { useState, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RADIUS, SPACE } from '@/constants/layout'
import { useKeyboardShown } from '@/hooks/useKeyboardShown'
import { themedStyles } from '@/hooks/usePalette'
import { Backdrop, Overlay } from './Overlay'
import { Panel, type PanelProps } from './Panel'

const HANDLE_HEIGHT = 28
const ANIMATION_CONFIG = { duration: 220 }

// The library's default handle and background have the `adjustable` role, which does not apply here.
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

/** The bottom sheet behind `Sheet`. Its height fits its content, up to the available height. */
export function Drawer({
  swipeToClose,
  ...panel
}: PanelProps & { swipeToClose: boolean }): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  // Overlay reduces the container's height while the keyboard is open.
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height)
  const contentStyle = {
    maxHeight: containerHeight - insets.top - HANDLE_HEIGHT - SPACE.lg,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: useKeyboardShown() ? 0 : insets.bottom,
  }
  return (
    <Overlay label={panel.title} onClose={panel.onClose}>
      <GestureHandlerRootView
        style={styles.container}
        onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
      >
        {/* Android's GestureHandlerRootView ignores `pointerEvents`, so taps cannot pass it. */}
        <Backdrop onPress={panel.onClose} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          // Otherwise the container has `overflow: hidden`, and a browser scrolls it on focus.
          detached
          enableContentPanningGesture={false}
          enableOverDrag={false}
          enablePanDownToClose={swipeToClose}
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={panel.onClose}
        >
          <BottomSheetView style={contentStyle}>
            <Panel {...panel} />
          </BottomSheetView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  )
}

const useStyles = themedStyles((palette) => ({
  container: { flex: 1 },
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
