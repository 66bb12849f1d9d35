import * as z from 'zod';
import { idSchema, localDateSchema } from '../model';
import { countDaysBetween } from '../time';

const MAX_ADDRESS_LENGTH = 2_000;
const MAX_RANGE_DAYS = 100;

export const calendarRangeSchema = z
  .object({ firstDate: localDateSchema, lastDate: localDateSchema })
  .refine(
    ({ firstDate, lastDate }) =>
      firstDate <= lastDate && countDaysBetween(firstDate, lastDate) <= MAX_RANGE_DAYS,
    { path: ['lastDate'], error: `expected 0 to ${MAX_RANGE_DAYS} days after firstDate` },
  );

export const calendarConnectionSchema = z.object({
  /** An iCalendar feed. The `webcal` scheme stands for HTTPS. */
  address: z
    .string()
    .trim()
    .max(MAX_ADDRESS_LENGTH)
    .transform((address) => address.replace(/^webcals?:/i, 'https:'))
    .pipe(z.url({ protocol: /^https?$/ })),
  /** The calendar whose address this one replaces. */
  integrationId: idSchema.optional(),
});

export type CalendarConnection = z.output<typeof calendarConnectionSchema>;
