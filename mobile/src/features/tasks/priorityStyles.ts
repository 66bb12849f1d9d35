import type { ColorToken } from '../../theme';

type PriorityStyle = { name: 'low' | 'medium' | 'high'; color: ColorToken };

/** Indexed by `Task.priority`. */
export const PRIORITY_STYLES: readonly (PriorityStyle | undefined)[] = [
  undefined,
  { name: 'low', color: 'textSecondary' },
  { name: 'medium', color: 'accent' },
  { name: 'high', color: 'warning' },
];
