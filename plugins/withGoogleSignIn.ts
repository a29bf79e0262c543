import { CodeGenerator, withPlugins, withPodfile, type ConfigPlugin } from 'expo/config-plugins'

/** Dependencies of the GoogleSignIn pod that need module maps to link as static libraries. */
const MODULAR_PODS = ['AppCheckCore', 'GoogleUtilities', 'RecaptchaInterop']

const withModularPods: ConfigPlugin = (config) =>
  withPodfile(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'google-sign-in-modular-pods',
      src: mod.modResults.contents,
      newSrc: MODULAR_PODS.map((pod) => `  pod '${pod}', :modular_headers => true`).join('\n'),
      anchor: /use_native_modules/,
      offset: 0,
      comment: '#',
    }).contents
    return mod
  })

/**
 * Configures Google sign-in for iOS; Android needs no native configuration. The library's plugin
 * throws without a client id, but its pod is linked either way and still needs the Podfile change.
 */
const withGoogleSignIn: ConfigPlugin<{ iosClientId?: string }> = (config, { iosClientId }) => {
  if (!iosClientId) return withModularPods(config)
  const iosUrlScheme = iosClientId.split('.').reverse().join('.')
  return withPlugins(config, [['react-native-nitro-google-signin', { iosUrlScheme }]])
}

export default withGoogleSignIn
