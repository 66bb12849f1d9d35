import * as z from 'zod';
import type { Instant } from '../time';
import { nameSchema, timeZoneSchema, type RowBase } from './primitives';

export const userFieldsSchema = z.object({ displayName: nameSchema, timezone: timeZoneSchema });

/** The signed-in user. Other users are visible only through `Project.members`. */
export type User = RowBase &
  z.output<typeof userFieldsSchema> & { email: string; trialEndsAt: Instant };
