// Models WidgetKit and ActivityKit as expo-widgets exposes them.
import { AppState } from 'react-native';

type TimelineEntry = { date: Date; props: object };
type Activity = { props: object; url?: string; staleDate?: Date };

/** A timeline is stored in `UserDefaults`, which raises an exception for a null. */
function assertPropertyList(value: unknown, path: string) {
  if (value === null || value === undefined) throw new Error(`${path} is ${value}`);
  if (typeof value !== 'object') return;
  for (const [key, child] of Object.entries(value)) assertPropertyList(child, `${path}.${key}`);
}

class WidgetCenter {
  timelines = new Map<string, TimelineEntry[]>();
  activities = new Set<Activity>();

  resetState() {
    Object.assign(this, new WidgetCenter());
  }

  getCurrentProps(name: string) {
    return this.timelines.get(name)?.findLast(({ date }) => date.getTime() <= Date.now())?.props;
  }
}

export const widgetCenter = new WidgetCenter();

/** The source code that Babel compiled each layout function to, by widget name. */
export const layoutSources = new Map<string, string>();

export const expoWidgets = {
  createWidget(name: string, layoutSource: string) {
    layoutSources.set(name, layoutSource);
    return {
      updateTimeline(entries: TimelineEntry[]) {
        assertPropertyList(entries, name);
        widgetCenter.timelines.set(name, entries);
      },
    };
  },
  createLiveActivity(name: string, layoutSource: string) {
    layoutSources.set(name, layoutSource);
    return {
      start(props: object, url?: string, staleDate?: Date) {
        if (AppState.currentState === 'background') throw new Error('The app is in the background');
        widgetCenter.activities.add({ props, url, staleDate });
      },
      getInstances: () =>
        [...widgetCenter.activities].map((activity) => ({
          update: async (props: object, staleDate?: Date) =>
            void Object.assign(activity, { props, staleDate }),
          end: async () => void widgetCenter.activities.delete(activity),
        })),
    };
  },
};
