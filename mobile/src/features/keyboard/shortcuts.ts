import type { keyboard } from '../../i18n/en/keyboard';
import type { DeviceValue } from '../../store/deviceValues';

export type CommandName = keyof typeof keyboard.commands;

export type Shortcut = {
  command: CommandName;
  group: keyof typeof keyboard.groups;
  /** In the syntax of tinykeys. The list of shortcuts shows the first. */
  bindings: [string, ...string[]];
  /** Runs again while the key is held. */
  isRepeatable?: boolean;
};

// Keyboard layouts differ in whether `/` and `?` need Shift. The second key of a sequence must not
// be a shortcut itself, because both would run.
export const SHORTCUTS: Shortcut[] = [
  { command: 'addTask', group: 'general', bindings: ['N', 'Q'] },
  { command: 'openSearch', group: 'general', bindings: ['/', 'Shift+/', '$mod+K'] },
  { command: 'undoEdit', group: 'general', bindings: ['Z', '$mod+Z'] },
  { command: 'goBack', group: 'general', bindings: ['Escape'] },
  { command: 'showShortcuts', group: 'general', bindings: ['?', 'Shift+?', '$mod+/'] },
  { command: 'selectNextTask', group: 'tasks', bindings: ['J', 'ArrowDown'], isRepeatable: true },
  { command: 'selectPreviousTask', group: 'tasks', bindings: ['K', 'ArrowUp'], isRepeatable: true },
  { command: 'completeTask', group: 'tasks', bindings: ['X', 'E'] },
  { command: 'startFocus', group: 'tasks', bindings: ['F'] },
  { command: 'openToday', group: 'screens', bindings: ['G T'] },
  { command: 'openViews', group: 'screens', bindings: ['G V'] },
  { command: 'openCalendar', group: 'screens', bindings: ['G C'] },
  { command: 'openHabits', group: 'screens', bindings: ['G H'] },
  { command: 'openInsights', group: 'screens', bindings: ['G I'] },
  { command: 'openProjects', group: 'screens', bindings: ['G P'] },
  { command: 'openSettings', group: 'screens', bindings: ['G S'] },
];

/** WCAG 2.1.4: speech input can trigger character shortcuts, so they can be turned off. */
export const CHARACTER_SHORTCUTS_ENABLED: DeviceValue<boolean> = {
  key: 'characterShortcutsEnabled',
  defaultValue: true,
};
