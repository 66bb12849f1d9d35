import { createWidget } from 'expo-widgets';
import { QuickAddLayout } from './ios/QuickAddLayout';
import { TodayLayout } from './ios/TodayLayout';
import type { HomeWidgets } from './types';

// The names match the `expo-widgets` plugin in app.json.
const todayWidget = createWidget('TodayWidget', TodayLayout);
const quickAddWidget = createWidget('QuickAddWidget', QuickAddLayout);

export const homeWidgets: HomeWidgets = {
  hasTimeline: true,
  async publishEntries(entries) {
    const timeline = entries.map(({ startMs, content }) => ({
      date: new Date(startMs),
      props: { content },
    }));
    todayWidget.updateTimeline(timeline);
    quickAddWidget.updateTimeline(timeline.slice(0, 1));
  },
};
