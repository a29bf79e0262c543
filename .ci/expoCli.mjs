import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'

export const REPOSITORY_ROOT = dirname(import.meta.dirname)

const APP_SETTING_PATTERN = /^(LOADLINE|EXPO_PUBLIC)_/

/** Creates a directory that is removed when the process exits. */
export function createTemporaryDirectory(prefix) {
  const directory = mkdtempSync(join(tmpdir(), prefix))
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }))
  return directory
}

/** Runs an installed binary with no app settings in its environment, and returns its stdout. */
export function runWithoutSettings(binaryName, args, workingDirectory) {
  const variables = Object.entries(process.env).filter(([name]) => !APP_SETTING_PATTERN.test(name))
  const result = spawnSync(join(REPOSITORY_ROOT, 'node_modules/.bin', binaryName), args, {
    cwd: workingDirectory,
    env: { ...Object.fromEntries(variables), CI: '1', EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  })
  if (result.error) throw result.error
  if (result.status !== 0) {
    const command = [binaryName, ...args].join(' ')
    throw new Error(`"${command}" exited with ${result.status}:\n${result.stdout}${result.stderr}`)
  }
  return result.stdout
}
