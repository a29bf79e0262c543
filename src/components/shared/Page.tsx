import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode, Ref } from 'react'
import { FlatList, KeyboardAvoidingView, ScrollView, View, type FlatListProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN_WIDTH, DOCK_CLEARANCE, DOUBLE_COLUMN_WIDTH, SPACE, TOUCH } from '@/constants/layout'
import { useGoBack } from '@/hooks/useAppNavigation'
import { useKeyboardScroll } from '@/hooks/useKeyboardScroll'
import { themedStyles } from '@/hooks/usePalette'
import { AppText } from './AppText'
import { IconButton } from './Button'
import { LIST_CONTENT_STYLE } from './platformProps'
import { Row } from './Stack'

type Props = {
  title?: string
  /** What stands before the title, such as a `BackButton`. */
  leading?: ReactNode
  actions?: ReactNode
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode
  /** The content is two columns wide. */
  double?: boolean
  /** A `PageScroll` or a `PageList`. */
  children: ReactNode
}

/** A screen's frame: safe areas, a fixed header, and room for the keyboard. */
export function Page({ title, leading, actions, footer, double, children }: Props): ReactNode {
  const styles = useStyles()
  const { top, right, bottom, left } = useSafeAreaInsets()
  const insets = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }
  return (
    <View style={[styles.page, insets]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Row gap="md" style={[styles.column, styles.header, double && styles.double]}>
          {leading}
          <View style={styles.fill}>{title ? <PageTitle>{title}</PageTitle> : null}</View>
          {actions && <Row>{actions}</Row>}
        </Row>
        <View style={[styles.fill, double && styles.columns, double && styles.double]}>
          {children}
        </View>
        {footer && <PageFooter>{footer}</PageFooter>}
      </KeyboardAvoidingView>
    </View>
  )
}

export function PageTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" aria-level={1} type="pageTitle">
      {children}
    </AppText>
  )
}

export function PageFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.footer}>
      <Row wrap style={styles.column}>
        {children}
      </Row>
    </View>
  )
}

export function BackButton(): ReactNode {
  return <IconButton label="Back" icon={ChevronLeft} onPress={useGoBack()} />
}

/** A page's content in a centred column, spaced evenly. */
export function PageScroll({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles()
  return (
    <ScrollView
      {...useKeyboardScroll()}
      contentContainerStyle={[styles.column, styles.content, styles.spaced]}
    >
      {children}
    </ScrollView>
  )
}

/** The same column for a list that may be long. Only the rows near the screen are drawn. */
export function PageList<T>(props: FlatListProps<T> & { ref?: Ref<FlatList<T>> }): ReactNode {
  const styles = useStyles()
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      maxToRenderPerBatch={8}
      windowSize={5}
      // Android drops the focus of a field whose row it clips.
      removeClippedSubviews={false}
      contentContainerStyle={[styles.column, styles.content, LIST_CONTENT_STYLE]}
      {...props}
    />
  )
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
  },
  columns: { flexDirection: 'row', width: '100%', alignSelf: 'center' },
  double: { maxWidth: DOUBLE_COLUMN_WIDTH },
  header: { minHeight: TOUCH + SPACE.xl, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  content: { paddingTop: SPACE.xs, paddingBottom: DOCK_CLEARANCE },
  spaced: { gap: SPACE.md },
  footer: { paddingVertical: SPACE.md, borderTopWidth: 1, borderTopColor: palette.border },
}))
