import type { TextInputProps } from 'react-native'

/** Lets Space work a control that is not a button. Phones do that by themselves. */
export const spaceKeyProps: (press: () => void) => object = () => ({})

/** Selects a field's text when it takes the focus, so that typing replaces it. */
export function selectOnFocusProps(onFocus: TextInputProps['onFocus']): TextInputProps {
  return { onFocus, selectTextOnFocus: true }
}

/** Enter submits a field and leaves the keyboard up. */
export const KEEP_FOCUS_PROPS: TextInputProps = { submitBehavior: 'submit' }

/** The platform's additions to the content container of a list. */
export const LIST_CONTENT_STYLE: object = {}
