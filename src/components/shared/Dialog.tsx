import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { DIALOG_WIDTH, RADIUS, SPACE } from '@/constants/layout'
import { themedStyles } from '@/hooks/usePalette'
import { AppText } from './AppText'
import { Button } from './Button'
import { Backdrop, Overlay } from './Overlay'
import { Panel, type PanelProps } from './Panel'

/** A centred box, shown for as long as it is rendered. Over a sheet, render it inside that sheet. */
export function Dialog(props: PanelProps): ReactNode {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <Backdrop onPress={props.onClose} />
      <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
        <View style={styles.box}>
          <Panel {...props} />
        </View>
      </View>
    </Overlay>
  )
}

type ConfirmProps = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
  busy?: boolean
  onConfirm: () => void
  onCancel: () => void
  children?: ReactNode
}

export function ConfirmDialog(props: ConfirmProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, busy } = props
  const footer = (
    <>
      <Button label={cancelLabel} kind="secondary" grow onPress={props.onCancel} />
      <Button
        label={confirmLabel}
        kind={destructive ? 'danger' : 'primary'}
        grow
        busy={busy}
        onPress={props.onConfirm}
      />
    </>
  )
  return (
    <Dialog title={title} onClose={props.onCancel} footer={footer}>
      <AppText>{message}</AppText>
      {props.children}
    </Dialog>
  )
}

export function DiscardDialog(props: Pick<ConfirmProps, 'onConfirm' | 'onCancel'>): ReactNode {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      {...props}
    />
  )
}

const useStyles = themedStyles((palette) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.md,
    pointerEvents: 'box-none',
  },
  box: {
    flexShrink: 1,
    width: '100%',
    maxWidth: DIALOG_WIDTH,
    paddingTop: SPACE.lg,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
}))
