import type { Colors, ColorScheme } from '../../theme';

export type WidgetLink = { label: string; url: string };

export type WidgetTask = {
  id: string;
  title: string;
  detail: string;
  isOverdue: boolean;
  projectColor: string;
  url: string;
  completeLabel: string;
};

/**
 * A worded snapshot. It holds no `null` or `undefined`, which iOS cannot store in a property list,
 * and it carries the colours, because an iOS layout runs outside the app and cannot import them.
 */
export type WidgetContent = {
  palettes: Record<ColorScheme, Colors>;
  title: string;
  subtitle: string;
  /** From 0 to 1. */
  progress: number;
  now?: { label: string; task: WidgetTask; focusLink: WidgetLink };
  /** Shown when `now` is absent. */
  message: string;
  nextTasks: WidgetTask[];
  todayUrl: string;
  addLink: WidgetLink & { hint: string };
};

export type WidgetEntry = { startMs: number; content: WidgetContent };

/** The OS asks for current content, with `completedTaskId` after a tap on that task's checkbox. */
export type WidgetRequest = { completedTaskId?: string };

export type HomeWidgets = {
  /** Whether the OS shows future entries by itself. Otherwise it sends periodic requests. */
  hasTimeline: boolean;
  /** `entries` is in ascending order and starts with the current one. */
  publishEntries: (entries: WidgetEntry[]) => Promise<void>;
  /** Must be called once, at module scope, because a request can launch the app. */
  setRequestHandler?: (handleRequest: (request: WidgetRequest) => Promise<void>) => void;
};
