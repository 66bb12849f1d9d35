import * as z from 'zod';
import { isValidTimeZone, type Instant } from '../time';
import { LIMITS } from './limits';

/** Fields of every synced row. */
export type RowBase = { id: string; createdAt: Instant; updatedAt: Instant; deleted: boolean };

/** Removes NUL and replaces lone surrogates; PostgreSQL can store neither. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
}

export const textSchema = z.string().overwrite(sanitizeText);
export const titleSchema = textSchema.trim().min(1).max(LIMITS.titleLength);
export const nameSchema = textSchema.trim().min(1).max(LIMITS.nameLength);
export const idSchema = z.guid().toLowerCase();
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });
export const timeZoneSchema = z.string().refine(isValidTimeZone, 'Expected an IANA time zone');
export const weekdaySchema = z.int().min(0).max(6);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Normalizes to UTC with milliseconds, so instants compare correctly as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((value): Instant => new Date(value).toISOString());
