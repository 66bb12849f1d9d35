import type { DeviceValue } from '../../store/deviceValues';

/** `baseText` is the stored text when editing began; the server detects conflicts with it. */
export type NotesDraft = { text: string; baseText: string };

export function defineNotesDraft(taskId: string): DeviceValue<NotesDraft | null> {
  return { key: `notesDraft:${taskId}`, defaultValue: null };
}

export function defineSubtaskDraft(taskId: string): DeviceValue<string> {
  return { key: `subtaskDraft:${taskId}`, defaultValue: '' };
}
