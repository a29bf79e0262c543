import { useState, type ReactNode } from 'react'
import { Modal, Platform, ScrollView, StyleSheet } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'
import { useStore } from 'zustand'
import { AppText } from '@/components/shared/AppText'
import { Button } from '@/components/shared/Button'
import { Hint } from '@/components/shared/Field'
import { TextField } from '@/components/shared/Input'
import { DIALOG_WIDTH, SPACE } from '@/constants/layout'
import { PALETTES } from '@/constants/palette'
import { loginRequestStore } from './loginRequest'

const TEST_LOGINS = ['planner@example.com', 'second@example.com']

/** Replaces the platform's sign-in sheet with a choice of Auth emulator accounts. */
export function LoginPicker(): ReactNode {
  const respond = useStore(loginRequestStore, (state) => state.respond)
  const [typedEmail, setTypedEmail] = useState('')
  if (!respond) return null

  const email = typedEmail.trim()
  const form = (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.form}
    >
      <AppText type="pageTitle">Test login</AppText>
      <Hint>These accounts exist only in the Auth emulator.</Hint>
      {TEST_LOGINS.map((login) => (
        <Button key={login} label={login} kind="secondary" onPress={() => respond(login)} />
      ))}
      <TextField
        label="Another e-mail address"
        inputMode="email"
        autoCapitalize="none"
        value={typedEmail}
        onChangeText={setTypedEmail}
      />
      <Button label="Continue" disabled={!email} onPress={() => respond(email)} />
      <Button label="Cancel" kind="plain" onPress={() => respond(null)} />
    </ScrollView>
  )
  // iOS cannot present a second modal beside the Delete account dialog.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{form}</FullWindowOverlay>
  return (
    <Modal aria-label="Test login" onRequestClose={() => respond(null)}>
      {form}
    </Modal>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.light.page },
  form: {
    width: '100%',
    maxWidth: DIALOG_WIDTH,
    alignSelf: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingTop: 2 * SPACE.xxl,
  },
})
