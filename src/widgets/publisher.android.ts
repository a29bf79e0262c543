import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget'
import { ANDROID_WIDGET_NAMES } from '@/constants/widget'
import { widgetSnapshotSchema, type WidgetPublisher } from '@/types/widget'
import { parseJson } from '@/utils/validate'
import { renderSprintWidget } from './android/SprintWidget'
import { getWidgetContent } from './content'

const SNAPSHOT_STORAGE_KEY = 'loadline.widget'

async function renderStoredSnapshot(widgetInfo: WidgetInfo): Promise<WidgetRepresentation> {
  const json = await AsyncStorage.getItem(SNAPSHOT_STORAGE_KEY)
  const snapshot = json === null ? null : parseJson(widgetSnapshotSchema, json)
  return renderSprintWidget(getWidgetContent(snapshot, Date.now()), widgetInfo)
}

// Android starts this headless task when a widget is added, resized or due for its periodic update.
// No component mounts in that case, so the handler must be registered when the entry point loads.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
  renderWidget(await renderStoredSnapshot(widgetInfo))
})

export const widgetPublisher: WidgetPublisher = {
  async publish(snapshot) {
    await AsyncStorage.setItem(SNAPSHOT_STORAGE_KEY, JSON.stringify(snapshot))
    for (const widgetName of Object.values(ANDROID_WIDGET_NAMES)) {
      await requestWidgetUpdate({ widgetName, renderWidget: renderStoredSnapshot })
    }
  },
}
