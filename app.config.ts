// Lets this config import TypeScript modules and plugins.
import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import { PRIVACY_MANIFEST } from './plugins/privacyManifest'
import { getWidgetPlugins } from './plugins/widgetPlugins'
import { PALETTES } from './src/constants/palette'
import { LINK_SCHEME } from './src/constants/widget'

/** The iOS bundle identifier and the Android package name. */
export const APP_ID = process.env.LOADLINE_APP_ID || 'app.loadline.planner'

function readBuildNumber(): number {
  const value = process.env.LOADLINE_BUILD_NUMBER || '1'
  if (!/^[1-9]\d*$/.test(value)) {
    throw new Error(`LOADLINE_BUILD_NUMBER must be a positive integer, but is "${value}".`)
  }
  return Number(value)
}

/** `repositoryRoot` is the path from the Expo project directory to this file's directory. */
export function createAppConfig(appId: string, repositoryRoot: string): ExpoConfig {
  const assetDirectory = `${repositoryRoot}/assets`
  const buildNumber = readBuildNumber()
  const { light, dark } = PALETTES
  return {
    name: 'Loadline',
    slug: 'loadline',
    version: '1.0.0',
    scheme: LINK_SCHEME,
    icon: `${assetDirectory}/icon.png`,
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(buildNumber),
      appleTeamId: process.env.LOADLINE_APPLE_TEAM_ID || undefined,
      icon: { light: `${assetDirectory}/icon.png`, dark: `${assetDirectory}/icon-dark.png` },
      supportsTablet: true,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: appId,
      versionCode: buildNumber,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: light.page,
      },
      // React Navigation handles Back in JavaScript, which predictive back would bypass.
      predictiveBackGestureEnabled: false,
      permissions: [
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.INTERNET',
        'android.permission.VIBRATE',
      ],
      // Declared by the Expo template or by a dependency, for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.FOREGROUND_SERVICE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    web: {
      bundler: 'metro',
      output: 'single',
      favicon: `${assetDirectory}/favicon.png`,
      description: 'Plan how much work a sprint can absorb, and see who is overbooked.',
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash.png`,
          imageWidth: 160,
          backgroundColor: light.page,
          dark: { image: `${assetDirectory}/splash-dark.png`, backgroundColor: dark.page },
        },
      ],
      [
        '@react-native-community/datetimepicker',
        {
          android: {
            datePicker: { colorAccent: { light: light.accentText, dark: dark.accentText } },
          },
        },
      ],
      'expo-apple-authentication',
      [
        `${repositoryRoot}/plugins/withGoogleSignIn`,
        { iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID },
      ],
      // Its default Android backup rules would exclude AsyncStorage; withAsyncStorage sets its own.
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      `${repositoryRoot}/plugins/withAsyncStorage`,
      ...getWidgetPlugins(appId, repositoryRoot),
    ],
  }
}

export default createAppConfig(APP_ID, '.')
