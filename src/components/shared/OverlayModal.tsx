import type { ReactNode } from 'react'
import { Modal } from 'react-native'

export type OverlayModalProps = { label: string; onClose: () => void; children: ReactNode }

/** Android and the web stack modals freely. Back and Escape close the topmost one. */
export function OverlayModal({ label, onClose, children }: OverlayModalProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  )
}
