import { getStringAsync } from 'expo-clipboard'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import { useState, type ReactNode } from 'react'
import { Button } from '@/components/shared/Button'
import { TextField } from '@/components/shared/Input'
import { Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import { TYPE } from '@/constants/typography'

type Props = {
  label: string
  placeholder: string
  /** The height of the field, in lines of text. */
  lineCount: number
  text: string
  error: string | null
  hint?: string
  onChange: (text: string) => void
}

/** A multi-line field. While it is empty, a button fills it from the clipboard. */
export function PasteField({ lineCount, text, error, onChange, ...field }: Props): ReactNode {
  const [clipboardError, setClipboardError] = useState<string | null>(null)

  async function pasteClipboard(): Promise<void> {
    try {
      const pasted = await getStringAsync()
      // iOS also returns the empty string when the planner declines its paste prompt.
      setClipboardError(pasted === '' ? 'There is no text to paste. Copy some first.' : null)
      onChange(pasted)
    } catch {
      setClipboardError('The clipboard could not be read. Paste into the field instead.')
    }
  }

  return (
    <Stack gap="sm">
      <TextField
        {...field}
        multiline
        autoCorrect={false}
        textAlignVertical="top"
        value={text}
        problem={text === '' ? clipboardError : error}
        onChangeText={onChange}
        style={{ height: lineCount * TYPE.input.lineHeight + SPACE.lg }}
      />
      {text === '' && (
        <Button
          label="Paste from clipboard"
          icon={ClipboardPaste}
          kind="secondary"
          small
          onPress={() => void pasteClipboard()}
        />
      )}
    </Stack>
  )
}
