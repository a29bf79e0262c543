import { defineConfig } from '@playwright/test'
import { CHROMIUM } from './test/chromium'

export default defineConfig({
  testDir: 'test/browser',
  tsconfig: 'test/tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: CHROMIUM,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'default' },
    {
      name: 'double-size text',
      testMatch: 'narrowScreen.spec.ts',
      use: {
        launchOptions: {
          ...CHROMIUM,
          args: [...CHROMIUM.args, '--blink-settings=defaultFontSize=32'],
        },
      },
    },
  ],
})
