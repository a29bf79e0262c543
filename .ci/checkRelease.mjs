// Exports the release bundles, and fails if one contains a module from dev/, test/ or bench/.
import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { createTemporaryDirectory, REPOSITORY_ROOT, runWithoutSettings } from './expoCli.mjs'

const TOOLING_MODULE_PATTERN = /^\/(dev|test|bench)\/|^\/src\/.*\.test\.tsx?$/

/** Finding these proves that module paths have the form that TOOLING_MODULE_PATTERN expects. */
const EXPECTED_MODULES_BY_PLATFORM = {
  web: ['/index.ts', '/src/widgets/publisher.ts'],
  ios: ['/index.ts', '/src/widgets/publisher.ios.ts'],
  android: ['/index.ts', '/src/widgets/publisher.android.ts'],
}

function exportRelease(platform) {
  const outputDirectory = createTemporaryDirectory(`loadline-release-${platform}-`)
  const args = ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory]
  // The Hermes compiler has no Linux binary for Arm.
  if (process.arch.startsWith('arm')) args.push('--no-bytecode')
  runWithoutSettings('expo', args, REPOSITORY_ROOT)
  return outputDirectory
}

function listBundledModules(outputDirectory) {
  return readdirSync(outputDirectory, { recursive: true })
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8')).sources)
}

for (const [platform, expectedModules] of Object.entries(EXPECTED_MODULES_BY_PLATFORM)) {
  const modules = listBundledModules(exportRelease(platform))
  for (const expectedModule of expectedModules) {
    assert(modules.includes(expectedModule), `The ${platform} bundle lacks ${expectedModule}.`)
  }
  const toolingModules = modules.filter((path) => TOOLING_MODULE_PATTERN.test(path))
  assert(
    toolingModules.length === 0,
    `The ${platform} bundle contains tooling modules: ${toolingModules.join(', ')}`,
  )
  console.log(`${platform}: ${modules.length} modules, none from dev/, test/ or bench/`)
}
