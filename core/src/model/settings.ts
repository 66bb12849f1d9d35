import * as z from 'zod';
import { idSchema, localTimeSchema, weekdaySchema, type RowBase } from './primitives';

export const settingsFieldsSchema = z.object({
  workMin: z.int().min(1).max(180),
  shortBreakMin: z.int().min(1).max(60),
  longBreakMin: z.int().min(1).max(120),
  sessionsPerLongBreak: z.int().min(2).max(12),
  dailyFocusGoalMin: z.int().min(5).max(720),
  soundEnabled: z.boolean(),
  /** Interval of the overtime chime; 0 disables it. */
  overtimeChimeMin: z.int().min(0).max(60),

  defaultReminderEnabled: z.boolean(),
  blockStartReminderEnabled: z.boolean(),
  /** The time that a relative reminder of an all-day task counts back from. */
  allDayReminderTime: localTimeSchema,
  morningPromptTime: localTimeSchema.nullable(),
  eveningPromptTime: localTimeSchema.nullable(),

  workStartTime: localTimeSchema,
  workEndTime: localTimeSchema,
  bufferMin: z.int().min(0).max(60),
  defaultEstimateMin: z.int().min(5).max(240),
  dayStartHour: z.int().min(0).max(12),
  nowOnlyEnabled: z.boolean(),

  defaultProjectId: idSchema.nullable(),
  weekStart: weekdaySchema,
  dateOrder: z.enum(['dmy', 'mdy']),
  clockFormat: z.enum(['system', '12h', '24h']),
});

export type SettingsFields = z.output<typeof settingsFieldsSchema>;

/** One row per user; its id is the user's id. */
export type Settings = RowBase & SettingsFields;

export const DEFAULT_SETTINGS: SettingsFields = {
  workMin: 25,
  shortBreakMin: 5,
  longBreakMin: 15,
  sessionsPerLongBreak: 4,
  dailyFocusGoalMin: 100,
  soundEnabled: true,
  overtimeChimeMin: 0,
  defaultReminderEnabled: true,
  blockStartReminderEnabled: true,
  allDayReminderTime: '09:00',
  morningPromptTime: null,
  eveningPromptTime: null,
  workStartTime: '09:00',
  workEndTime: '18:00',
  bufferMin: 5,
  defaultEstimateMin: 25,
  dayStartHour: 0,
  nowOnlyEnabled: false,
  defaultProjectId: null,
  weekStart: 1,
  dateOrder: 'dmy',
  clockFormat: 'system',
};
