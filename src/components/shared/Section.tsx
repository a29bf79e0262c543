import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACE } from '@/constants/layout'
import { AppText } from './AppText'
import { Row, Stack } from './Stack'

type Props = { title: string; actions?: ReactNode; children?: ReactNode }

/** An uppercase label, with optional actions beside it, over its content. */
export function Section({ title, actions, children }: Props): ReactNode {
  return (
    <Stack gap={actions ? 'xs' : 'sm'} style={!actions && styles.spaced}>
      <Row spread wrap>
        <AppText role="heading" aria-level={2} type="label" colour="muted">
          {title}
        </AppText>
        {actions && <Row wrap>{actions}</Row>}
      </Row>
      {children && <Stack gap="md">{children}</Stack>}
    </Stack>
  )
}

const styles = StyleSheet.create({ spaced: { paddingTop: SPACE.sm } })
