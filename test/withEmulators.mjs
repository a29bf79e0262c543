// Runs a command with its own Auth and Firestore emulators. Their ports and project id are unique
// to the run, so `npm run dev` or another test run can be up at the same time.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import {
  findFreePorts,
  LOOPBACK_HOST,
  startEmulators,
  STOP_SIGNALS,
} from '../dev/cloud/emulators.mjs'

const command = process.argv.slice(2).join(' ')
if (!command) {
  console.error('Usage: node test/withEmulators.mjs "<command>"')
  process.exit(2)
}

const interrupt = new AbortController()
for (const signal of STOP_SIGNALS) process.on(signal, () => interrupt.abort())

const [authPort, firestorePort] = await findFreePorts(2)
const projectId = `demo-loadline-${process.pid}`
const emulators = await startEmulators({
  projectId,
  overrides: { auth: { port: authPort }, firestore: { port: firestorePort } },
})
const env = {
  ...process.env,
  GCLOUD_PROJECT: projectId,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${authPort}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${firestorePort}`,
}

try {
  await emulators.ready
  const child = spawn(command, { env, shell: true, stdio: 'inherit', signal: interrupt.signal })
  const [exitCode] = await once(child, 'exit')
  process.exitCode = exitCode ?? 1
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
} finally {
  await emulators.stop()
}
