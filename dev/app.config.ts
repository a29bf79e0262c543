import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Loadline',
  slug: 'loadline-dev',
  scheme: 'loadline',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', favicon: `${__dirname}/../assets/favicon.png` },
}

export default config
