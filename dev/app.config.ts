import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import { dirname } from 'node:path'
import { APP_ID, createAppConfig } from '../app.config'

// A separate identifier gives the dev build its own storage, apart from an installed release.
const config: ExpoConfig = {
  ...createAppConfig(`${APP_ID}.dev`, dirname(__dirname)),
  slug: 'loadline-dev',
}

export default config
