import type { ExpoConfig } from 'expo/config'
import { ANDROID_WIDGET_NAMES, IOS_WIDGET_NAME } from '../src/constants/widget'

const LABEL = 'Active sprint'
const DESCRIPTION = 'The days left in the active sprint, and how much of it is done.'

/** The minimum `updatePeriodMillis` that Android accepts. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60_000

/** The Android widget renders in a headless task, so it needs the fonts as native assets. */
const ANDROID_FONT_FILES = [
  'sora/400Regular/Sora_400Regular.ttf',
  'sora/600SemiBold/Sora_600SemiBold.ttf',
  'sora/700Bold/Sora_700Bold.ttf',
  'jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf',
]

/** Returns the config plugins that add the iOS widget extension and the Android receivers. */
export function getWidgetPlugins(
  appId: string,
  repositoryRoot: string,
): NonNullable<ExpoConfig['plugins']> {
  const iosOptions = {
    bundleIdentifier: `${appId}.widgets`,
    groupIdentifier: `group.${appId}`,
    widgets: [
      {
        name: IOS_WIDGET_NAME,
        displayName: LABEL,
        description: DESCRIPTION,
        ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
      },
    ],
  }
  const smallWidget = {
    name: ANDROID_WIDGET_NAMES.small,
    label: LABEL,
    description: DESCRIPTION,
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    previewImage: `${repositoryRoot}/assets/widget-small.png`,
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
  }
  const mediumWidget = {
    ...smallWidget,
    name: ANDROID_WIDGET_NAMES.medium,
    minWidth: '250dp',
    targetCellWidth: 4,
    previewImage: `${repositoryRoot}/assets/widget-medium.png`,
  }
  const androidOptions = {
    fonts: ANDROID_FONT_FILES.map(
      (fontFile) => `${repositoryRoot}/node_modules/@expo-google-fonts/${fontFile}`,
    ),
    widgets: [smallWidget, mediumWidget],
  }

  return [
    `${repositoryRoot}/plugins/withoutPushCapabilities`,
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', androidOptions],
    `${repositoryRoot}/plugins/withWorkingDirectoryCheck`,
  ]
}
