import { useState } from 'react'
import type { ScrollViewProps } from 'react-native'

/** Props for a scroll view: taps land with the keyboard up, and keys can reach what overflows. */
export function useKeyboardScroll(): ScrollViewProps {
  const [frame, setFrame] = useState(0)
  const [content, setContent] = useState(0)
  return {
    keyboardShouldPersistTaps: 'handled',
    tabIndex: frame > 0 && content > frame + 1 ? 0 : undefined,
    onLayout: (event) => setFrame(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContent(height),
  }
}
