import { Portal, PortalProvider } from '@gorhom/portal'
import { createContext, use, useEffect, useId, useState, type ReactNode } from 'react'
import { Modal, StyleSheet, View } from 'react-native'
import { createModalQueue } from '@/utils/modalQueue'
import type { OverlayModalProps } from './OverlayModal'

// Each iOS Modal is a view controller, which causes two failures when there are several:
// - UIKit ignores a presentation while a sibling is presented or is still being dismissed.
// - Unmounting a Modal that presents another dismisses only the inner one. The outer one remains,
//   invisible, and blocks all touches.
// The app therefore presents one Modal at a time, and renders nested overlays inside it.
// A portal passes new props on in an effect, so a nested text input must keep its own state.

const modalQueue = createModalQueue()
const InsideModalContext = createContext(false)

function QueuedModal({ children }: { children: ReactNode }): ReactNode {
  const [isVisible, setIsVisible] = useState(false)
  useEffect(() => modalQueue.enqueue(() => setIsVisible(true)), [])
  return (
    <Modal
      transparent
      visible={isVisible}
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    >
      <InsideModalContext value={true}>
        <PortalProvider>{children}</PortalProvider>
      </InsideModalContext>
    </Modal>
  )
}

export function OverlayModal({ onClose, children }: OverlayModalProps): ReactNode {
  const key = useId()
  const layer = (
    <View
      key={key}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  )
  return use(InsideModalContext) ? <Portal>{layer}</Portal> : <QueuedModal>{layer}</QueuedModal>
}
