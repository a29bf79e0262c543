import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SPACE } from '@/constants/layout'
import { useKeyboardScroll } from '@/hooks/useKeyboardScroll'
import { AppText } from './AppText'
import { IconButton } from './Button'
import { Row } from './Stack'

export type PanelProps = {
  title: string
  onClose: () => void
  /** Buttons that stay in view under the content. */
  footer?: ReactNode
  children: ReactNode
}

/** The inside of a sheet or dialog: a title, content that scrolls, and a footer. */
export function Panel({ title, onClose, footer, children }: PanelProps): ReactNode {
  const scrollProps = useKeyboardScroll()
  return (
    <>
      <Row spread style={styles.header}>
        <AppText role="heading" aria-level={2} type="sheetTitle" numberOfLines={3}>
          {title}
        </AppText>
        <IconButton label="Close" icon={X} round onPress={onClose} />
      </Row>
      <ScrollView {...scrollProps} style={styles.scroll} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && (
        <Row wrap style={styles.footer}>
          {footer}
        </Row>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs },
  footer: { padding: SPACE.lg, paddingTop: SPACE.sm },
})
