import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins'

/**
 * Removes the push entitlement and the Live Activity keys, which expo-widgets adds unconditionally.
 * List it before expo-widgets: mods run in reverse order of registration.
 */
const withoutPushCapabilities: ConfigPlugin = (config) => {
  const configWithoutEntitlement = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })
  return withInfoPlist(configWithoutEntitlement, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates
    return mod
  })
}

export default withoutPushCapabilities
