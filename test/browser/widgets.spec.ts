import { getWidgetContent } from '@/widgets/content'
import { createWidgetSnapshot } from '@/utils/widgetSnapshot'
import { aSprint, aTeam, FREE, NOW, PRO, tablesOf } from '../builders'
import { expect, test } from './app'

const EDITS = [aTeam(), aSprint()]

/** Starts the app at the path of the widget's deep link, as a tap does on a cold start. */
async function openWidgetLink(app, viewpoint, edits = EDITS) {
  const { url } = getWidgetContent(createWidgetSnapshot(tablesOf(edits), viewpoint, null), NOW)
  await app.open({ edits, pro: viewpoint.isPro, path: url.replace('loadline://', '/') })
}

test('the link of a sprint widget opens Sprint Detail above the tabs', async ({ app }) => {
  await openWidgetLink(app, PRO)
  await expect(app.button('Change dates')).toBeVisible()
  await app.tap('Back')
  await expect(app.tab('Dashboard')).toHaveAttribute('aria-selected', 'true')
})

test('the link of a locked widget opens the Paywall above the tabs', async ({ app }) => {
  await openWidgetLink(app, FREE)
  await expect(app.text('Home-screen widgets are part of Pro.')).toBeVisible()
  await app.tap('Close')
  await expect(app.tab('Dashboard')).toHaveAttribute('aria-selected', 'true')
})

test('the link of a widget without a sprint opens the Sprints tab', async ({ app }) => {
  await openWidgetLink(app, PRO, [aTeam()])
  await expect(app.tab('Sprints')).toHaveAttribute('aria-selected', 'true')
})

test('the dev panel previews the published timeline', async ({ app }) => {
  await app.open({ edits: EDITS, pro: true })
  await app.tap('Dev panel')
  await expect(app.group('Widget')).toContainText('10 days left')
  await app.tap('Later')
  await expect(app.group('Widget')).toContainText('9 days left')
})
