import { createElement } from 'react';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { COMPLETE_ACTION, type WidgetColors } from './android/primitives';
import { QuickAddWidget } from './android/QuickAddWidget';
import { TodayWidget } from './android/TodayWidget';
import type { HomeWidgets } from './types';

/** The names match the `react-native-android-widget` plugin in app.json. */
const WIDGETS = { TodayWidget, QuickAddWidget };

export const homeWidgets: HomeWidgets = {
  hasTimeline: false,
  async publishEntries([entry]) {
    if (!entry) return;
    const { content } = entry;
    const { light, dark } = content.palettes;
    for (const [widgetName, Widget] of Object.entries(WIDGETS)) {
      await requestWidgetUpdate({
        widgetName,
        renderWidget: ({ height }) => ({
          light: createElement(Widget, { content, height, colors: light as WidgetColors }),
          dark: createElement(Widget, { content, height, colors: dark as WidgetColors }),
        }),
      });
    }
  },
  setRequestHandler(handleRequest) {
    registerWidgetTaskHandler(async ({ widgetAction, clickAction, clickActionData }) => {
      if (widgetAction === 'WIDGET_DELETED') return;
      await handleRequest(
        clickAction === COMPLETE_ACTION ? { completedTaskId: String(clickActionData?.taskId) } : {},
      );
    });
  },
};
