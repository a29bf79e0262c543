import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins'
import { realpathSync } from 'node:fs'

/**
 * Fails an Android prebuild that runs outside the project directory, because the plugin of
 * react-native-android-widget writes its files relative to the working directory.
 */
const withWorkingDirectoryCheck: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot } = mod.modRequest
      if (realpathSync(projectRoot) !== realpathSync(process.cwd())) {
        throw new Error(`The working directory must be ${projectRoot}, but is ${process.cwd()}.`)
      }
      return mod
    },
  ])

export default withWorkingDirectoryCheck
