import type { ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native'
import { themedStyles } from '@/hooks/usePalette'
import { useScreenFocused } from '@/hooks/useScreenFocused'
import { Toasts } from './Toasts'

type Props = { label: string; onClose: () => void; children: ReactNode }

/** The modal under each sheet and dialog. It holds the focus; Escape, Back and the scrim close it. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  const styles = useStyles()
  // It steps aside while another screen, such as the Paywall, covers its own.
  if (!useScreenFocused()) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        {children}
      </KeyboardAvoidingView>
      <Toasts />
    </Modal>
  )
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' },
}))
