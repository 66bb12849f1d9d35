import type { LocalTime } from '@nowlane/core';

export type DemoTask = {
  /** Quick-add text, parsed as if typed early on the day `ageDays` ago. */
  text: string;
  ageDays?: number;
  notes?: string;
  subtasks?: string[];
  /** The first subtask is checked and the status is `doing`. */
  isStarted?: boolean;
  isPlannedToday?: boolean;
  /** A time block, `dayOffset` days from today. A focus session on the task starts with it. */
  block?: { dayOffset: number; time: LocalTime };
  isHabit?: boolean;
  /** Days before today on which the open instance was completed, in descending order. */
  completionAgeDays?: number[];
  /** Length of the focus session that precedes each completion. */
  focusMin?: number;
};

function createFinishedTask(
  text: string,
  ageDays: number,
  focusMin?: number,
  time?: LocalTime,
): DemoTask {
  const block = time ? { dayOffset: -ageDays, time } : undefined;
  return { text, ageDays, completionAgeDays: [ageDays], focusMin, block };
}

export const OWNER_TASKS: DemoTask[] = [
  {
    text: 'Draft the client proposal in 2 days at 17:00 #Work !1 for 50m @writing',
    notes: "Keep it under two pages. Last year's version is at https://example.com/proposals",
    subtasks: ['Reread the brief', 'Outline the three options', 'Price each option'],
    isStarted: true,
    isPlannedToday: true,
  },
  { text: 'Send invoice 0142 today at 14:00 #Work !1 for 15m' },
  { text: 'Call the dentist today at 15:30 for 10m @phone' },
  { text: 'Reply to Priya about the workshop today #Work for 15m' },
  { text: 'Return library books today for 20m @errands', ageDays: 3 },
  { text: 'File expenses today #Work for 30m', ageDays: 1 },
  { text: 'Book flights to Lisbon tomorrow for 45m', block: { dayOffset: 1, time: '13:00' } },
  {
    text: 'Quarterly report in 9 days #Work !2 for 90m @writing',
    subtasks: ['Export the numbers', 'Write the summary', 'Ask Jo to check it'],
    block: { dayOffset: 1, time: '15:15' },
    isStarted: true,
  },
  { text: 'Review weekly goals every Monday at 8 AM #Work for 20m' },
  { text: 'Pay rent monthly on the 1st' },
  { text: 'Renew passport in 20 days for 30m @errands', block: { dayOffset: 4, time: '13:00' } },
  { text: 'Swim for 45m', block: { dayOffset: 2, time: '08:00' } },
  { text: 'Sort out the garage #Home for 90m', block: { dayOffset: 3, time: '15:00' } },
  { text: 'Spanish lesson for 1h', block: { dayOffset: 3, time: '13:00' } },
  { text: 'Plan the workshop #Work for 1h', block: { dayOffset: 5, time: '15:00' } },
  { text: 'Haircut for 45m', block: { dayOffset: 6, time: '16:30' } },
  { text: 'Review pull requests #Work for 45m', ageDays: 4 },
  { text: 'Find a birthday present for Mum', ageDays: 16 },
  {
    text: 'Grocery run in 2 days #Home for 45m @errands',
    subtasks: ['Oat milk', 'Eggs', 'Spinach', 'Coffee', 'Washing-up liquid'],
    block: { dayOffset: 2, time: '15:00' },
  },
  { text: 'Take the bins out every Thursday at 19:00 #Home +Sam' },
  { text: 'Water the plants today #Home +Sam' },
  { text: 'Fix the kitchen tap #Home for 20m', ageDays: 8 },
  {
    text: 'Evening walk every day at 18:30 for 30m',
    ageDays: 13,
    isHabit: true,
    completionAgeDays: [13, 12, 11, 9, 8, 7, 5, 4, 3, 2, 1],
  },
  {
    text: 'Stretch every day for 10m',
    ageDays: 9,
    isHabit: true,
    completionAgeDays: [9, 8, 6, 5, 3, 2, 1, 0],
  },
  createFinishedTask('Clear the inbox today #Work for 20m', 0, 26, '08:30'),
  createFinishedTask('Prepare the sprint review today #Work for 40m', 1, 52, '13:00'),
  createFinishedTask('Gym today for 1h', 1, undefined, '16:00'),
  createFinishedTask('Check the budget today #Work for 1h', 3, 75, '15:00'),
  createFinishedTask('Order printer ink today', 1),
  createFinishedTask('Update the roadmap today #Work for 30m', 2, 41, '15:00'),
  createFinishedTask('Write interview feedback today #Work for 25m', 3, 30, '13:15'),
  createFinishedTask('Compare energy tariffs today #Home for 30m', 4, 25, '16:15'),
  createFinishedTask('Sketch the onboarding flow today #Work for 45m', 5, 58, '13:00'),
  createFinishedTask('Back up photos', 6, 18),
  { text: 'Send the meeting notes today #Work', ageDays: 6, completionAgeDays: [5] },
];

export const COLLABORATOR_TASKS: DemoTask[] = [
  { text: 'Statistics problem set tomorrow at 17:00 #Work !1 for 1h', isPlannedToday: true },
  { text: 'Football every Wednesday at 19:30 for 90m' },
  createFinishedTask('Read chapter six today #Work for 40m', 1, 45),
];

export const EXPIRED_TRIAL_TASKS: DemoTask[] = [
  { text: 'Pick up the prescription today at 16:00 @errands' },
  { text: 'Update the portfolio in 3 days #Work for 1h', ageDays: 1 },
  createFinishedTask('Cancel the gym membership today', 2),
  createFinishedTask('Send the application today #Work for 30m', 9, 35),
];
