import { afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest'
import { aSprint, NOW } from '@test/builders'
import {
  ACTIVE_SNAPSHOT,
  createProSnapshot,
  MEDIUM_TEXTS,
  MESSAGE_STATES,
  parseLocalTime,
  SMALL_TEXTS,
} from '@test/widgets/fixtures'
import { compileLayoutModule, createExtensionRenderer } from '@test/widgets/iosExtension'
import { PALETTES } from '@/constants/palette'
import { widgetPublisher } from './publisher.ios'

/** What the native module stores in the app group for the extension to read. */
const appGroup = vi.hoisted(() => ({ layout: '', timeline: [] }))

vi.mock('expo-widgets', () => ({
  createWidget(_name, layout) {
    appGroup.layout = layout
    return { updateTimeline: (entries) => (appGroup.timeline = entries) }
  },
}))
vi.mock('./ios/SprintWidget', () => compileLayoutModule('src/widgets/ios/SprintWidget.tsx'))

let renderLayout
beforeAll(() => {
  renderLayout = createExtensionRenderer()
}, 240_000)
beforeEach(() => void vi.setSystemTime(NOW))
afterEach(() => void vi.useRealTimers())

function flattenViews(view) {
  const children = [view.props.children].flat().filter(Boolean)
  return [view, ...children.flatMap(flattenViews)]
}

function findViews(root, type) {
  return flattenViews(root).filter((view) => view.type === type)
}

function getTexts(root) {
  return findViews(root, 'TextView').map((view) => view.props.text)
}

function getModifier(view, type) {
  return view.props.modifiers.find((modifier) => modifier.$type === type)
}

/** Publishes `snapshot` and renders one entry of the resulting timeline. */
async function renderSnapshot(snapshot, environment, entryIndex = 0) {
  await widgetPublisher.publish(snapshot)
  return renderLayout(appGroup.layout, appGroup.timeline.at(entryIndex).props, environment)
}

describe.each([
  ['systemSmall', 'light', SMALL_TEXTS],
  ['systemSmall', 'dark', SMALL_TEXTS],
  ['systemMedium', 'light', MEDIUM_TEXTS],
  ['systemMedium', 'dark', MEDIUM_TEXTS],
])('the %s iOS widget in %s mode', (widgetFamily, colorScheme, expectedSprintTexts) => {
  const environment = { widgetFamily, colorScheme }

  it('shows the sprint name, the days left and the done percentage', async () => {
    expect(getTexts(await renderSnapshot(ACTIVE_SNAPSHOT, environment))).toEqual(
      expectedSprintTexts,
    )
  })

  it('fills the bar to the done percentage', async () => {
    const [bar] = findViews(await renderSnapshot(ACTIVE_SNAPSHOT, environment), 'ProgressView')
    expect(bar.props.value).toBe(0.38)
  })

  it('links to Sprint Detail', async () => {
    const root = await renderSnapshot(ACTIVE_SNAPSHOT, environment)
    expect(getModifier(root, 'widgetURL').url).toBe('loadline://sprints/sprint')
  })

  it('uses the palette of the colour scheme', async () => {
    const root = await renderSnapshot(ACTIVE_SNAPSHOT, environment)
    const [title] = findViews(root, 'TextView')
    expect(getModifier(root, 'containerBackground').style.color).toBe(PALETTES[colorScheme].surface)
    expect(getModifier(title, 'foregroundStyle').style.color).toBe(PALETTES[colorScheme].text)
  })

  describe.each(MESSAGE_STATES)('with $state', ({ snapshot, expectedTexts, expectedUrl }) => {
    it('shows the message and no bar', async () => {
      const root = await renderSnapshot(snapshot, environment)
      expect(getTexts(root)).toEqual(expectedTexts)
      expect(findViews(root, 'ProgressView')).toEqual([])
    })

    it(`links to ${expectedUrl}`, async () => {
      const root = await renderSnapshot(snapshot, environment)
      expect(getModifier(root, 'widgetURL').url).toBe(expectedUrl)
    })
  })

  it('asks to open the app at the end of a truncated timeline', async () => {
    const snapshot = createProSnapshot([aSprint({ endDate: '2027-12-31' })])
    const root = await renderSnapshot(snapshot, environment, -1)
    expect(getTexts(root)).toEqual(['Open Loadline', 'Tap to update'])
  })
})

describe('the iOS widget', () => {
  const environment = { widgetFamily: 'systemSmall', colorScheme: 'light' }

  it('shows one day fewer from the next midnight', async () => {
    const root = await renderSnapshot(ACTIVE_SNAPSHOT, environment, 1)
    expect(appGroup.timeline[1].date.getTime()).toBe(parseLocalTime('2027-03-04T00:00'))
    expect(getTexts(root)).toContain('9')
  })

  it('has one accessibility label for its whole content', async () => {
    const root = await renderSnapshot(ACTIVE_SNAPSHOT, environment)
    expect(getModifier(root, 'accessibilityLabel').label).toBe('Sprint 1, 10 days left, 38% done')
  })

  it('renders the placeholder, which has no props', async () => {
    await widgetPublisher.publish(ACTIVE_SNAPSHOT)
    expect(getTexts(renderLayout(appGroup.layout, {}, environment))).toEqual(['Loadline'])
  })

  it('stores no null, which UserDefaults rejects', async () => {
    await widgetPublisher.publish(ACTIVE_SNAPSHOT)
    expect(JSON.stringify(appGroup.timeline)).not.toContain('null')
  })
})
