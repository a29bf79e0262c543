// `npm run dev`: starts the Firebase emulators, and Expo's dev server on the dev entry.
// Arguments are passed to `expo start`, as in `npm run dev -- --port 8090`.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { ROOT_DIRECTORY, startEmulators, STOP_SIGNALS } from './cloud/emulators.mjs'

// The emulators accept unsigned tokens, so they bind to loopback unless this variable is set.
const host = process.env.EXPO_PUBLIC_EMULATOR_HOST
const emulators = await startEmulators({
  projectId: 'demo-loadline',
  overrides: host ? { auth: { host }, firestore: { host } } : {},
  dataDirectory: join(ROOT_DIRECTORY, 'dev', '.emulator-data'),
})
emulators.ready.then(
  () => console.log('The Firebase emulators are ready. Sign in from Settings to sync.'),
  (error) => console.warn(`${error.message}\nLoadline runs without them, but cannot sign in.`),
)

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli')
const expoArgs = [expoCli, 'start', '--web', ...process.argv.slice(2), 'dev']
const expo = spawn(process.execPath, expoArgs, { cwd: ROOT_DIRECTORY, stdio: 'inherit' })
for (const signal of STOP_SIGNALS) process.on(signal, () => expo.kill(signal))

const [exitCode] = await once(expo, 'exit')
await emulators.stop()
process.exitCode = exitCode ?? 0
