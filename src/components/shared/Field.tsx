import type { ReactNode } from 'react'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { AppText } from './AppText'
import { Stack } from './Stack'

export type FieldProps = { label: string; hint?: string | null; problem?: string | null }

/** A control with its label above, and its hint or problem below. */
export function Field({
  label,
  hint,
  problem,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs">
      <Hint>{label}</Hint>
      {children}
      {problem ? <Problem text={problem} /> : null}
      {hint && !problem ? <Hint>{hint}</Hint> : null}
    </Stack>
  )
}

export function Hint({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText type="support" colour="muted">
      {children}
    </AppText>
  )
}

/** The reason that input was refused. It is read out when it appears. */
export function Problem({ text }: { text: string }): ReactNode {
  useAnnouncement(text)
  return (
    <AppText role="alert" type="support" colour="over">
      {text}
    </AppText>
  )
}

/** Renders the distinct, non-null validation `messages` of the fields in one row. */
export function ValidationErrors({
  messages,
}: {
  messages: readonly (string | null)[]
}): ReactNode {
  return [...new Set(messages)].map(
    (message) => message && <Problem key={message} text={message} />,
  )
}
