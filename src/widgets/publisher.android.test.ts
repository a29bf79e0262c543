import AsyncStorage from '@react-native-async-storage/async-storage'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { aSprint, aTask, NOW } from '@test/builders'
import {
  ACTIVE_SNAPSHOT,
  ACTIVE_SPRINT_EDITS,
  createProSnapshot,
  MEDIUM_TEXTS,
  MESSAGE_STATES,
  parseLocalTime,
  SMALL_TEXTS,
} from '@test/widgets/fixtures'
import { PALETTES } from '@/constants/palette'
import { widgetPublisher } from './publisher.android'

/** The native side: installed widgets, the view trees drawn for them, and the headless task. */
const native = vi.hoisted(() => ({ widgets: [], treesById: new Map(), runHeadlessTask: null }))

vi.mock('react-native', () => ({
  Platform: { OS: 'android' },
  StyleSheet: { create: (styles) => styles },
  AppRegistry: { registerHeadlessTask: (_key, getTask) => (native.runHeadlessTask = getTask()) },
  NativeModules: {
    AndroidWidget: {
      getWidgetInfo: async (name) => native.widgets.filter((widget) => widget.widgetName === name),
      drawWidgetById: (trees, _name, widgetId) => native.treesById.set(widgetId, trees),
    },
  },
}))
// Loads the entry that Metro resolves. The CommonJS build would bypass the react-native mock.
vi.mock('react-native-android-widget', () => import('react-native-android-widget/src/index'))
vi.mock('@react-native-async-storage/async-storage', async () => {
  const { memoryStorage } = await import('@test/fakeDevice')
  return { default: memoryStorage() }
})

const SMALL = { widgetName: 'ActiveSprintSmall', widgetId: 1, width: 160, height: 200 }
const MEDIUM = { widgetName: 'ActiveSprintMedium', widgetId: 2, width: 340, height: 200 }

beforeEach(() => {
  vi.setSystemTime(NOW)
  AsyncStorage.values.clear()
  native.treesById.clear()
  native.widgets = []
})
afterEach(() => void vi.useRealTimers())

function flattenViews(view) {
  return [view, ...view.children.flatMap(flattenViews)]
}

function getTexts(root) {
  return flattenViews(root)
    .filter((view) => view.type === 'TextWidget')
    .map((view) => view.props.text)
}

/** Returns the layout weights of the bar's filled and empty parts, or undefined without a bar. */
function getBarWeights(root, scheme) {
  const track = flattenViews(root).find(
    (view) => view.props.backgroundColor === PALETTES[scheme].border,
  )
  return track?.children.map((view) => view.props.weight ?? 0)
}

/** Publishes `snapshot` with `widget` installed, and returns its light and dark view trees. */
async function renderSnapshot(snapshot, widget) {
  native.widgets = [widget]
  await widgetPublisher.publish(snapshot)
  return vi.waitUntil(() => native.treesById.get(widget.widgetId), { interval: 1 })
}

/** Runs the periodic update at `dateTime`, and returns the texts of the small widget. */
async function runPeriodicUpdate(dateTime) {
  vi.setSystemTime(parseLocalTime(dateTime))
  await native.runHeadlessTask({ ...SMALL, widgetAction: 'WIDGET_UPDATE' })
  return getTexts(native.treesById.get(SMALL.widgetId).light)
}

describe.each([
  ['small', 'light', SMALL, SMALL_TEXTS],
  ['small', 'dark', SMALL, SMALL_TEXTS],
  ['medium', 'light', MEDIUM, MEDIUM_TEXTS],
  ['medium', 'dark', MEDIUM, MEDIUM_TEXTS],
])('the %s Android widget in %s mode', (_size, scheme, widget, expectedSprintTexts) => {
  const renderRoot = async (snapshot) => (await renderSnapshot(snapshot, widget))[scheme]

  it('shows the sprint name, the days left and the done percentage', async () => {
    expect(getTexts(await renderRoot(ACTIVE_SNAPSHOT))).toEqual(expectedSprintTexts)
  })

  it('fills the bar to the done percentage', async () => {
    expect(getBarWeights(await renderRoot(ACTIVE_SNAPSHOT), scheme)).toEqual([38, 62])
  })

  it('links to Sprint Detail', async () => {
    expect((await renderRoot(ACTIVE_SNAPSHOT)).props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'loadline://sprints/sprint' },
    })
  })

  it('uses the palette of the colour scheme', async () => {
    const root = await renderRoot(ACTIVE_SNAPSHOT)
    const title = flattenViews(root).find((view) => view.type === 'TextWidget')
    expect(root.props.backgroundColor).toBe(PALETTES[scheme].surface)
    expect(title.props.color).toBe(PALETTES[scheme].text)
  })

  describe.each(MESSAGE_STATES)('with $state', ({ snapshot, expectedTexts, expectedUrl }) => {
    it('shows the message and no bar', async () => {
      const root = await renderRoot(snapshot)
      expect(getTexts(root)).toEqual(expectedTexts)
      expect(getBarWeights(root, scheme)).toBeUndefined()
    })

    it(`links to ${expectedUrl}`, async () => {
      expect((await renderRoot(snapshot)).props.clickActionData.uri).toBe(expectedUrl)
    })
  })
})

describe('the Android widget', () => {
  it.each([
    ['todo', [0, 100]],
    ['done', [100, 0]],
  ])('has bar weights for a sprint whose only task is %s: %j', async (status, expectedWeights) => {
    const snapshot = createProSnapshot([aSprint(), aTask('Refunds', 3, { status })])
    const { light } = await renderSnapshot(snapshot, SMALL)
    expect(getBarWeights(light, 'light')).toEqual(expectedWeights)
  })

  it('uses the small layout when a medium widget is resized to the minimum', async () => {
    const { light } = await renderSnapshot(ACTIVE_SNAPSHOT, { ...MEDIUM, width: 130, height: 110 })
    expect(getTexts(light)).toEqual(SMALL_TEXTS)
  })

  it('has one accessibility label for its whole content', async () => {
    const { light } = await renderSnapshot(ACTIVE_SNAPSHOT, SMALL)
    expect(light.props.accessibilityLabel).toBe('Sprint 1, 10 days left, 38% done')
  })
})

describe('the periodic update, with the app closed', () => {
  it('computes the days left from the current date', async () => {
    await widgetPublisher.publish(ACTIVE_SNAPSHOT)
    const texts = await runPeriodicUpdate('2027-03-12T00:10')
    expect(texts).toEqual(['Sprint 1', '1', 'day left', '38% done'])
  })

  it('switches to the next sprint', async () => {
    const next = { id: 'next', name: 'Sprint 2', startDate: '2027-03-13', endDate: '2027-03-26' }
    await widgetPublisher.publish(createProSnapshot([aSprint(), aSprint(next)]))
    const texts = await runPeriodicUpdate('2027-03-13T00:10')
    expect(texts).toEqual(['Sprint 2', '14', 'days left', '0% done'])
  })

  it('locks once Pro has expired', async () => {
    const expiresAt = parseLocalTime('2027-03-05T15:30')
    await widgetPublisher.publish(createProSnapshot(ACTIVE_SPRINT_EDITS, expiresAt))
    expect(await runPeriodicUpdate('2027-03-05T15:29')).toContain('Sprint 1')
    expect(await runPeriodicUpdate('2027-03-05T15:30')).toContain('Widgets are part of Pro')
  })

  it('asks to open the app when no snapshot is stored', async () => {
    expect(await runPeriodicUpdate('2027-03-03T12:00')).toEqual(['Open Loadline', 'Tap to update'])
  })

  it('asks to open the app when the stored snapshot is corrupt', async () => {
    await widgetPublisher.publish(ACTIVE_SNAPSHOT)
    await AsyncStorage.setItem('loadline.widget', '{"isPro":true,"spr')
    expect(await runPeriodicUpdate('2027-03-03T12:00')).toEqual(['Open Loadline', 'Tap to update'])
  })
})
