import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { BUTTON_HEIGHT, RADIUS } from '@/constants/layout'
import { useScheme } from '@/hooks/usePalette'
import { DefaultProviderButton, type ProviderButtonProps } from './DefaultProviderButton'

/** Apple sign-in uses the system's own button, which meets Apple's design requirements. */
export function ProviderButton(props: ProviderButtonProps): ReactNode {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle
  const scheme = useScheme()
  if (props.provider !== 'apple' || props.busy) return <DefaultProviderButton {...props} />
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={RADIUS.button}
      style={styles.button}
      onPress={props.onPress}
    />
  )
}

const styles = StyleSheet.create({ button: { width: '100%', height: BUTTON_HEIGHT } })
