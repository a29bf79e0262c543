import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins'
import { join } from 'node:path'

/** AsyncStorage's default limit on Android is 6 MB. */
const DATABASE_SIZE_LIMIT_MB = 512

const withAndroidSizeLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_LIMIT_MB),
    )
    return mod
  })

const withIosBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false
    return mod
  })

// AsyncStorage is in the `database` domain. Auth tokens are in `sharedpref`, which is not included.
const INCLUDE_DATABASES = { include: { $: { domain: 'database', path: '.' } } }
const BACKUP_RULE_FILES = {
  // Android 11 and earlier.
  'backup_rules.xml': { 'full-backup-content': INCLUDE_DATABASES },
  // Android 12 and later.
  'data_extraction_rules.xml': {
    'data-extraction-rules': {
      'cloud-backup': INCLUDE_DATABASES,
      'device-transfer': INCLUDE_DATABASES,
    },
  },
}

const withAndroidBackupRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const outputDirectory = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml')
      for (const [fileName, xml] of Object.entries(BACKUP_RULE_FILES)) {
        await XML.writeXMLAsync({ path: join(outputDirectory, fileName), xml })
      }
      return mod
    },
  ])

const withAndroidBackupAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
    return mod
  })

/** Raises AsyncStorage's size limit on Android and includes its data in device backups. */
const withAsyncStorage: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAndroidSizeLimit,
    withIosBackup,
    withAndroidBackupRuleFiles,
    withAndroidBackupAttributes,
  ])

export default withAsyncStorage
