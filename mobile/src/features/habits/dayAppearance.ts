import type { HabitDayState } from '@nowlane/core';
import type { ViewStyle } from 'react-native';
import { BORDER_WIDTH, type Colors, type ColorToken } from '../../theme';

/** States differ in fill and outline, so colour is not the only signal. */
export function getDayAppearance(
  colors: Colors,
  state: HabitDayState | undefined,
): { style: ViewStyle; textColor: ColorToken } {
  switch (state) {
    case 'done':
      return { style: { backgroundColor: colors.accent }, textColor: 'onAccent' };
    case 'doneByMember':
      return { style: { backgroundColor: colors.accentBackground }, textColor: 'accent' };
    case 'skipped':
      return {
        style: { borderWidth: BORDER_WIDTH, borderStyle: 'dashed', borderColor: colors.accent },
        textColor: 'accent',
      };
    case 'open':
      return {
        style: {
          backgroundColor: colors.surfaceRaised,
          borderWidth: BORDER_WIDTH,
          borderColor: colors.accent,
        },
        textColor: 'text',
      };
    case 'missed':
      return { style: { backgroundColor: colors.surfaceRaised }, textColor: 'textSecondary' };
    case undefined:
      return { style: {}, textColor: 'textSecondary' };
  }
}
