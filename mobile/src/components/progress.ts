import { clampNumber } from '@nowlane/core';
import type { ViewProps } from 'react-native';

/** Clamps `progress` to the range 0 to 1. `NaN`, the result of 0 ÷ 0, becomes 0. */
export function clampProgress(progress: number): number {
  return clampNumber(progress || 0, 0, 1);
}

/** Without a `label` the indicator is decorative, and adjacent text must state its value. */
export function getProgressAriaProps(progress: number, label: string | undefined): ViewProps {
  if (!label) return { 'aria-hidden': true };
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  };
}
