import { createLiveActivity } from 'expo-widgets';
import { TimerLayout } from './TimerLayout';
import type { LiveActivity } from './types';

const timerActivity = createLiveActivity('FocusTimer', TimerLayout);

export const liveActivity: LiveActivity = {
  async showTimer(content) {
    const { clock, url } = content;
    // iOS renders the layout again at `staleDate`, which shows overtime while the app is closed.
    const staleDate = 'endMs' in clock && !content.isOvertime ? new Date(clock.endMs) : undefined;
    // An activity outlives the process that started it.
    const [activity] = timerActivity.getInstances();
    if (activity) {
      await activity.update(content, staleDate);
      return true;
    }
    try {
      timerActivity.start(content, url, staleDate);
      return true;
    } catch {
      // iOS refuses in the background, and when the user has turned Live Activities off.
      return false;
    }
  },
  async hideTimer() {
    await Promise.all(timerActivity.getInstances().map((activity) => activity.end('immediate')));
  },
};
