import { createStore } from 'zustand/vanilla'

type LoginRequest = { respond: ((email: string | null) => void) | null }

/** `respond` is set while a sign-in waits for the login picker. */
export const loginRequestStore = createStore<LoginRequest>(() => ({ respond: null }))

/** Opens the login picker. Resolves to the chosen e-mail address, or to null if it is closed. */
export function requestLogin(): Promise<string | null> {
  return new Promise((resolve) => {
    loginRequestStore.setState({
      respond(email) {
        loginRequestStore.setState({ respond: null })
        resolve(email)
      },
    })
  })
}
