// Runs `expo prebuild` on a temporary copy of the project and checks the generated native projects.
import plist from '@expo/plist'
import configPlugins from 'expo/config-plugins.js'
import assert from 'node:assert/strict'
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { describe, it } from 'node:test'
import { createTemporaryDirectory, REPOSITORY_ROOT, runWithoutSettings } from './expoCli.mjs'

const { AndroidConfig, IOSConfig } = configPlugins

const APP_ID = 'app.loadline.planner'
const APP_GROUP = 'group.app.loadline.planner'
/** dev/ and test/ are omitted, because a release must build without them. */
const RELEASE_PATHS = ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'plugins', 'src']

const projectRoot = createTemporaryDirectory('loadline-prebuild-')
for (const path of RELEASE_PATHS) {
  cpSync(join(REPOSITORY_ROOT, path), join(projectRoot, path), { recursive: true })
}
symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(projectRoot, 'node_modules'))
runWithoutSettings('expo', ['prebuild', '--no-install'], projectRoot)

function readText(path) {
  return readFileSync(join(projectRoot, path), 'utf8')
}

function readPlist(path) {
  return { ...plist.default.parse(readText(path)) }
}

async function readAndroidManifest(path) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(resolve(projectRoot, path))
  return document.manifest
}

function getAndroidName(element) {
  return element.$['android:name']
}

/** Returns the names of the npm packages whose native code is autolinked on `platform`. */
function listLinkedPackages(platform) {
  const runAutolinking = (command) => {
    const args = [command, '--platform', platform, '--json']
    return JSON.parse(runWithoutSettings('expo-modules-autolinking', args, REPOSITORY_ROOT))
  }
  return [
    ...runAutolinking('resolve').modules.map((module) => module.packageName),
    ...Object.keys(runAutolinking('react-native-config').dependencies),
  ]
}

describe('iOS project', () => {
  const infoPlist = readPlist('ios/Loadline/Info.plist')

  it('has the widget extension as a dependency of the app target', async () => {
    const { dependencies } = await IOSConfig.Target.findApplicationTargetWithDependenciesAsync(
      projectRoot,
      'Loadline',
    )
    assert.deepEqual(
      dependencies.map(({ name, type }) => ({ name, type })),
      [{ name: 'ExpoWidgetsTarget', type: 'com.apple.product-type.app-extension' }],
    )
  })

  it('prefixes the extension identifier with the app identifier', () => {
    const getIdentifier = (targetName) =>
      IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(projectRoot, { targetName })
    assert.equal(getIdentifier('Loadline'), APP_ID)
    assert.equal(getIdentifier('ExpoWidgetsTarget'), `${APP_ID}.widgets`)
  })

  it('offers the small and medium widget families', () => {
    assert.match(
      readText('ios/ExpoWidgetsTarget/ActiveSprint.swift'),
      /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/,
    )
  })

  it('entitles the app to Apple sign-in and the app group only', () => {
    assert.deepEqual(readPlist('ios/Loadline/Loadline.entitlements'), {
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.security.application-groups': [APP_GROUP],
    })
  })

  it('entitles the extension to the app group only', () => {
    assert.deepEqual(readPlist('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), {
      'com.apple.security.application-groups': [APP_GROUP],
    })
  })

  it('stores the timeline in the same app group for both targets', () => {
    const extensionInfoPlist = readPlist('ios/ExpoWidgetsTarget/Info.plist')
    assert.equal(infoPlist.ExpoWidgetsAppGroupIdentifier, APP_GROUP)
    assert.equal(extensionInfoPlist.ExpoWidgetsAppGroupIdentifier, APP_GROUP)
  })

  it('registers the loadline scheme', () => {
    assert(IOSConfig.Scheme.hasScheme('loadline', infoPlist))
  })

  it('declares no permission, background mode or Live Activity', () => {
    const capabilityKeys = Object.keys(infoPlist).filter((key) =>
      /UsageDescription|UIBackgroundModes|LiveActivities/.test(key),
    )
    assert.deepEqual(capabilityKeys, [])
  })

  it('gives the Google sign-in pods modular headers', () => {
    assert.match(readText('ios/Podfile'), /pod 'GoogleUtilities', :modular_headers => true/)
  })

  it('has a privacy manifest that declares no tracking', () => {
    assert.equal(readPlist('ios/Loadline/PrivacyInfo.xcprivacy').NSPrivacyTracking, false)
  })

  it('includes AsyncStorage in device backups', () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false)
  })
})

describe('Android project', async () => {
  const manifest = await readAndroidManifest('android/app/src/main/AndroidManifest.xml')
  const [application] = manifest.application
  const linkedPackages = listLinkedPackages('android')
  const readXmlResource = (reference) =>
    readText(`android/app/src/main/res/${reference.replace('@', '')}.xml`)

  it('has a receiver for each widget size', () => {
    assert.deepEqual(application.receiver.map(getAndroidName), [
      '.widget.ActiveSprintSmall',
      '.widget.ActiveSprintMedium',
    ])
  })

  it('has a provider class for each receiver', () => {
    for (const receiver of application.receiver) {
      const classPath = `${APP_ID}${getAndroidName(receiver)}`.replaceAll('.', '/')
      assert.match(
        readText(`android/app/src/main/java/${classPath}.java`),
        /extends RNWidgetProvider/,
      )
    }
  })

  it('refreshes each widget every 30 minutes', () => {
    for (const receiver of application.receiver) {
      const providerInfo = readXmlResource(receiver['meta-data'][0].$['android:resource'])
      assert.match(providerInfo, /updatePeriodMillis="1800000"/)
    }
  })

  it('links only the Android widget library', () => {
    const widgetPackages = linkedPackages.filter((name) => name.includes('widget'))
    assert.deepEqual(widgetPackages, ['react-native-android-widget'])
  })

  it('uses the app identifier', async () => {
    assert.equal(await AndroidConfig.Package.getApplicationIdAsync(projectRoot), APP_ID)
  })

  it('registers the loadline scheme', () => {
    assert(AndroidConfig.Scheme.hasScheme('loadline', { manifest }))
  })

  it('requests only network and vibration permissions, linked packages included', async () => {
    const packageManifests = await Promise.all(
      linkedPackages
        .map((name) => join(projectRoot, 'node_modules', name))
        .map((packageRoot) => join(packageRoot, 'android/src/main/AndroidManifest.xml'))
        .filter((path) => existsSync(path))
        .map(readAndroidManifest),
    )
    const elements = [manifest, ...packageManifests].flatMap(
      (root) => root['uses-permission'] ?? [],
    )
    const blockedNames = elements
      .filter((element) => element.$['tools:node'] === 'remove')
      .map(getAndroidName)
    const requestedNames = elements
      .map(getAndroidName)
      .filter((name) => !blockedNames.includes(name))
    assert.deepEqual(
      new Set(requestedNames),
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.INTERNET',
        'android.permission.VIBRATE',
      ]),
    )
  })

  it('has a monochrome adaptive icon', () => {
    assert.match(readXmlResource('@mipmap-anydpi-v26/ic_launcher'), /<monochrome /)
  })

  it('raises the AsyncStorage size limit', () => {
    assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m)
  })

  it('backs up the database domain only', () => {
    for (const attribute of ['android:fullBackupContent', 'android:dataExtractionRules']) {
      const domains = readXmlResource(application.$[attribute]).match(/domain="\w+"/g)
      assert.deepEqual(new Set(domains), new Set(['domain="database"']))
    }
  })
})
