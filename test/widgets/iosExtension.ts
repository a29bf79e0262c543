import { transformFileSync } from '@babel/core'
import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createContext, runInContext, runInNewContext } from 'node:vm'

/** Builds the JavaScript runtime of the widget extension with the script that Xcode runs. */
function buildRuntimeBundle() {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'loadline-widget-'))
  const bundlePath = join(outputDirectory, 'runtime.js')
  const scriptPath = 'node_modules/expo-widgets/scripts/build-bundle.mjs'
  try {
    execFileSync(process.execPath, [scriptPath, process.cwd(), '--bundle-output', bundlePath], {
      env: { ...process.env, NODE_ENV: 'production' },
    })
    return readFileSync(bundlePath, 'utf8')
  } finally {
    rmSync(outputDirectory, { recursive: true })
  }
}

/** Compiles a module as Metro does for iOS. Its 'widget' functions are exported as strings. */
export function compileLayoutModule(path) {
  const { code } = transformFileSync(path, {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
  })
  const exports = {}
  runInNewContext(code, { exports, require: () => ({}) })
  return exports
}

/** Returns a function that evaluates a layout as the extension does, in an isolated context. */
export function createExtensionRenderer() {
  const context = createContext({})
  runInContext(buildRuntimeBundle(), context)
  return (layout, props, environment) => {
    context.__expoWidgetLayout = runInContext(`(${layout})`, context)
    return context.__expoWidgetRender(props, environment)
  }
}
