import { bucketKey, FORMAT_KEY } from '@/services/local/layout'
import { bucketOf } from '@/utils/tables'
import { aMember, anAllocation, aSprint, aTeam } from '../builders'
import { expect, test } from './app'
import { doubleTap, pauseClock } from './input'
import { getSprintCards, getTaskTitles } from './locators'

const path = '/sprints/sprint'
const edits = [aTeam(), aMember('Asha'), aMember('Ben'), aSprint(), anAllocation('asha', 10)]
const readLocalStorage = (page) => page.evaluate(() => ({ ...localStorage }))

test('closing the page right after a keystroke keeps it', async ({ app, page, context, watch }) => {
  await app.open({ path, edits })
  await app.field('Capacity for Asha').click()
  await pauseClock(page)
  await page.keyboard.type('23')
  const closed = page.waitForEvent('close')
  await page.close({ runBeforeUnload: true })
  await closed
  await context.clock.resume()
  const reopened = watch(await context.newPage())
  await reopened.page.goto(path)
  await expect(reopened.field('Capacity for Asha')).toHaveValue('23')
})

test('a write to a full store shows a banner and is retried', async ({ app, page }) => {
  await app.open({ path, edits })
  await app.field('Capacity for Ben').waitFor()
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size)
      } catch {
        continue
      }
    }
  })
  await app.field('Capacity for Ben').fill('7')
  await expect(app.alert()).toContainText('Your latest changes are not saved yet')
  await page.evaluate(() => localStorage.removeItem('filler'))
  await page.clock.fastForward('00:10')
  await expect(app.alert()).toBeHidden()
  await page.reload()
  await expect(app.field('Capacity for Asha')).toHaveValue('10')
  await expect(app.field('Capacity for Ben')).toHaveValue('7')
})

test('a damaged bucket is set aside and reported, and the rest opens', async ({ app, page }) => {
  const truncatedJson = '{"synced":[],"pending":[{"id":"ben","na'
  await app.open({
    path,
    edits,
    storage: { [bucketKey('members', bucketOf('ben'))]: truncatedJson },
  })
  await expect(app.alert()).toContainText('Some saved records were damaged')
  await expect(app.field('Capacity for Asha')).toHaveValue('10')
  const backupEntries = Object.entries(await readLocalStorage(page)).filter(([key]) =>
    key.includes('setAside'),
  )
  expect(backupEntries.map(([, value]) => value)).toEqual([truncatedJson])
})

test('a store from a newer version is left untouched', async ({ app, page }) => {
  const newerStore = { [FORMAT_KEY]: '2', [bucketKey('teams', 0)]: 'a later format' }
  await app.open({ edits, storage: newerStore })
  await expect(app.heading('Update Loadline to open these plans')).toBeVisible()
  await page.clock.fastForward('05:00')
  expect(await readLocalStorage(page)).toMatchObject(newerStore)
})

test('"Use here" transfers the storage lock to a second tab', async ({ app, context, watch }) => {
  await app.open({ path, edits })
  await app.field('Capacity for Asha').fill('11')
  await app.field('Capacity for Asha').blur()
  const second = watch(await context.newPage())
  await second.page.goto(path)
  await expect(second.heading('Loadline is open in another tab')).toBeVisible()
  await second.tap('Use here')
  await expect(app.heading('Loadline is open in another tab')).toBeVisible()
  await second.field('Capacity for Ben').fill('12')
  await second.field('Capacity for Ben').blur()
  await second.page.close()
  await expect(app.field('Capacity for Asha')).toHaveValue('11')
  await expect(app.field('Capacity for Ben')).toHaveValue('12')
})

test('Save tapped twice creates one sprint and opens no Paywall', async ({ app }) => {
  await app.open({ path: '/sprints?sheet=new', edits })
  await doubleTap(app.button('Save'))
  await expect(getSprintCards(app)).toHaveCount(2)
})

test('Save tapped twice creates one task', async ({ app }) => {
  await app.open({ path, edits, pro: true })
  await app.tap('New task')
  await app.field('Title').fill('Login')
  await doubleTap(app.button('Save'))
  await expect(getTaskTitles(app)).toHaveText(['Login'])
})

test('"Add task" tapped twice creates one task', async ({ app }) => {
  await app.open({ path, edits, pro: true })
  await app.field('New task title').fill('Login')
  await doubleTap(app.button('Add task'))
  await expect(getTaskTitles(app)).toHaveText(['Login'])
})

test('"Add member" tapped twice creates one member', async ({ app }) => {
  await app.open({ path: '/team/team', edits })
  await app.field('New member name').fill('Carla')
  await doubleTap(app.button('Add member'))
  await expect(app.field('Name of Carla')).toHaveCount(1)
})

test('Purchase tapped twice buys once', async ({ app }) => {
  await app.open({ path: '/settings' })
  await app.tap('Upgrade to Pro')
  await doubleTap(app.button('Purchase'))
  // A second purchase would have ended the trial and run for a year.
  await expect(app.text('Active until 10 Mar 2027')).toBeVisible()
})

test.describe('a screen that crashes', () => {
  test.use({ expectedErrors: /Injected createElement failure/ })

  test('is reported, with a way back', async ({ app, page }) => {
    await app.open({ path, edits })
    await app.button('Change dates').waitFor()
    await page.evaluate(() => {
      const { createElement } = document
      document.createElement = (tag) => {
        if (tag === 'input') throw new Error('Injected createElement failure')
        return createElement.call(document, tag)
      }
    })
    const report = page.waitForEvent('console', (message) => message.text().startsWith('[crash]'))
    await app.tap('Change dates')
    expect((await report).text()).toContain('Injected createElement failure')
    await app.tap('Back to Dashboard')
    await expect(app.heading('Average utilization')).toBeVisible()
  })
})
