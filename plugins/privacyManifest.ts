import type { ExpoConfig } from 'expo/config'

type PrivacyManifest = NonNullable<NonNullable<ExpoConfig['ios']>['privacyManifests']>

/** What Firebase receives after sign-in. Keep it consistent with PrivacyScreen. */
const COLLECTED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypeUserID',
  'NSPrivacyCollectedDataTypeName',
  'NSPrivacyCollectedDataTypeEmailAddress',
  'NSPrivacyCollectedDataTypeOtherUserContent',
]

/** Apple's required-reason codes for the APIs that React Native and the Expo modules call. */
const REASON_CODES_BY_API = {
  // The app's own defaults, and the app group's defaults that the widget reads.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  // Files in the app's container, and files that the user picks.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  // Elapsed time for timers.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  // Free space before a write.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
}

export const PRIVACY_MANIFEST: PrivacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: dataType,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API).map(([api, reasonCodes]) => ({
    NSPrivacyAccessedAPIType: api,
    NSPrivacyAccessedAPITypeReasons: reasonCodes,
  })),
}
