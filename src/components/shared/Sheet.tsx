import { useState, type ReactNode } from 'react'
import { useLayout } from '@/hooks/useLayout'
import { Dialog, DiscardDialog } from './Dialog'
import { Drawer } from './Drawer'
import { LeaveGuard } from './LeaveGuard'
import type { PanelProps } from './Panel'

type Props = PanelProps & {
  /** It holds input that is not saved, so closing it asks first. */
  dirty?: boolean
}

/** A bottom sheet on a phone and a dialog on a wide screen, shown for as long as it is rendered. */
export function Sheet({ dirty, onClose, children, ...rest }: Props): ReactNode {
  const { wide } = useLayout()
  const [asking, setAsking] = useState(false)
  const panel: PanelProps = {
    ...rest,
    onClose: dirty ? () => setAsking(true) : onClose,
    children: (
      <>
        {children}
        {dirty && <LeaveGuard dirty />}
        {asking && <DiscardDialog onConfirm={onClose} onCancel={() => setAsking(false)} />}
      </>
    ),
  }
  return wide ? <Dialog {...panel} /> : <Drawer {...panel} swipeToClose={!dirty} />
}
