import type { KeyboardEvent } from 'react'
import type { TextInputProps } from 'react-native'

export function spaceKeyProps(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return
      event.preventDefault()
      if (!event.repeat) press()
    },
  }
}

/** react-native-web selects on a timer, which would swallow a quick typist's first digit. */
export function selectOnFocusProps(onFocus: TextInputProps['onFocus']): TextInputProps {
  return {
    onFocus(event) {
      onFocus?.(event)
      if (event.target instanceof HTMLInputElement) event.target.select()
    },
  }
}

/** react-native-web has no `submitBehavior`. */
export const KEEP_FOCUS_PROPS = { blurOnSubmit: false }

/** In a flex container, a browser lays out every row again on each keystroke in one of them. */
export const LIST_CONTENT_STYLE: object = { display: 'block' }
