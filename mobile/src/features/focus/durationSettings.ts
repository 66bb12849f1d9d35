import { settingsFieldsSchema } from '@nowlane/core';
import { t } from '../../i18n';

const PRESETS_MIN = {
  dailyFocusGoalMin: [25, 50, 100, 120, 180, 240],
  workMin: [1, 5, 10, 15, 20, 25, 30, 45, 50, 60, 90],
  shortBreakMin: [1, 3, 5, 10, 15],
  longBreakMin: [10, 15, 20, 30, 45],
};

export type DurationSetting = keyof typeof PRESETS_MIN;

/** Returns the `DurationSheet` props of a setting. The range is that of its schema. */
export function getDurationSheetProps(name: DurationSetting): {
  title: string;
  presets: number[];
  min?: number;
  max?: number;
} {
  const { minValue, maxValue } = settingsFieldsSchema.shape[name];
  return {
    title: t(`focus.settings.${name}`),
    presets: PRESETS_MIN[name],
    min: minValue ?? undefined,
    max: maxValue ?? undefined,
  };
}
