import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Loadline',
  slug: 'loadline',
  version: '1.0.0',
  scheme: 'loadline',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
}

export default config
