import { useLayoutEffect, type ReactNode } from 'react'
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { themedStyles } from '@/hooks/usePalette'
import { useScreenFocused } from '@/hooks/useScreenFocused'
import { OverlayModal, type OverlayModalProps } from './OverlayModal'
import { Toasts } from './Toasts'

/** The modal layer of a sheet or dialog: a scrim, keyboard avoidance and a host for toasts. */
export function Overlay({ label, onClose, children }: OverlayModalProps): ReactNode {
  const styles = useStyles()

  // KeyboardAvoidingView reacts only to keyboard events, so it would miss an open keyboard.
  // Dismissing also blurs the inline field behind the overlay, which saves its draft.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss()
  }, [])

  // A modal would cover a screen that is pushed above its owner, such as the Paywall.
  if (!useScreenFocused()) return null
  return (
    <OverlayModal label={label} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        {children}
      </KeyboardAvoidingView>
      <Toasts />
    </OverlayModal>
  )
}

/** The tap target behind an overlay's content. Assistive technology uses the Close button. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <View
      aria-hidden
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  )
}

const useStyles = themedStyles((palette) => ({
  container: { flex: 1, backgroundColor: palette.scrim },
}))
