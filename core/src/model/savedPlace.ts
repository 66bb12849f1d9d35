import * as z from 'zod';
import { latitudeSchema, longitudeSchema, nameSchema, type RowBase } from './primitives';

export const savedPlaceFieldsSchema = z.object({
  name: nameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  deleted: z.boolean(),
});

export type SavedPlace = RowBase & z.output<typeof savedPlaceFieldsSchema> & { userId: string };
