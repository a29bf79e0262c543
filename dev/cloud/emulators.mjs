import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))
export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP']
export const LOOPBACK_HOST = '127.0.0.1'

const IS_WINDOWS = process.platform === 'win32'
const MAX_OUTPUT_LENGTH = 4000
const REQUIREMENTS = 'The emulators need the Firebase CLI and Java on PATH, and their ports free.'

export async function findFreePorts(portCount) {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, LOOPBACK_HOST))
  await Promise.all(servers.map((server) => once(server, 'listening')))
  const ports = servers.map((server) => server.address().port)
  await Promise.all(servers.map((server) => once(server.close(), 'close')))
  return ports
}

/** The CLI reads addresses only from firebase.json, so each run gets a copy with `overrides` applied. */
async function writeConfig(directory, overrides) {
  const config = JSON.parse(readFileSync(join(ROOT_DIRECTORY, 'firebase.json'), 'utf8'))
  const [websocketPort, hubPort, loggingPort] = await findFreePorts(3)
  config.firestore.rules = join(ROOT_DIRECTORY, config.firestore.rules)
  config.emulators = {
    ...config.emulators,
    auth: { ...config.emulators.auth, ...overrides.auth },
    firestore: { ...config.emulators.firestore, websocketPort, ...overrides.firestore },
    hub: { host: LOOPBACK_HOST, port: hubPort },
    logging: { host: LOOPBACK_HOST, port: loggingPort },
  }
  mkdirSync(directory, { recursive: true })
  writeFileSync(join(directory, 'firebase.json'), JSON.stringify(config))
}

/**
 * Starts the Auth and Firestore emulators. With `dataDirectory`, their data persists between runs.
 * `ready` rejects with the CLI's output if startup fails. `stop` resolves once the CLI has exited.
 */
export async function startEmulators({ projectId, overrides = {}, dataDirectory }) {
  const workingDirectory = dataDirectory ?? mkdtempSync(join(tmpdir(), 'loadline-emulators-'))
  await writeConfig(workingDirectory, overrides)

  const args = ['emulators:start', '--only', 'auth,firestore', '--project', projectId]
  if (dataDirectory) args.push('--import', 'export', '--export-on-exit')
  // A second SIGINT makes the CLI exit without exporting, so it runs in its own process group,
  // where Ctrl-C does not reach it.
  const cli = spawn('firebase', args, {
    cwd: workingDirectory,
    detached: !IS_WINDOWS,
    shell: IS_WINDOWS,
  })

  let output = ''
  cli.on('error', (error) => (output += error.message))
  const exited = new Promise((resolve) => cli.on('close', resolve))
  const ready = new Promise((resolve, reject) => {
    for (const stream of [cli.stdout, cli.stderr]) {
      stream.on('data', (chunk) => {
        output = `${output.slice(-MAX_OUTPUT_LENGTH)}${chunk}`
        if (output.includes('All emulators ready')) resolve()
      })
    }
    exited.then(() => reject(new Error(`${output.trim()}\n${REQUIREMENTS}`)))
  })

  async function stop() {
    // A signal during startup can leave Java running or export an empty database.
    await Promise.allSettled([ready])
    if (IS_WINDOWS)
      spawn('taskkill', ['/pid', `${cli.pid}`, '/t', ...(dataDirectory ? [] : ['/f'])])
    else cli.kill('SIGINT')
    await exited
    if (!dataDirectory) rmSync(workingDirectory, { recursive: true, force: true })
  }

  return { ready, stop }
}
