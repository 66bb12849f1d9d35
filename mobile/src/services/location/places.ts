import { foldText, type Coordinates } from '@nowlane/core';
import { BUNDLED_PLACES } from './bundledPlaces';

const MAX_RESULT_COUNT = 6;

export type Place = Coordinates & { name: string; locality: string };

export type Places = { searchPlaces: (query: string) => Promise<Place[]> };

function toSearchText(text: string): string {
  return foldText(text).replaceAll(/['’]/g, '');
}

/** Finds the places whose name and locality contain every word of the query. Works offline. */
export const bundledPlaces: Places = {
  async searchPlaces(query) {
    const words = toSearchText(query).split(/\s+/);
    return BUNDLED_PLACES.filter(([name, locality]) => {
      const text = toSearchText(`${name} ${locality}`);
      return words.every((word) => text.includes(word));
    })
      .slice(0, MAX_RESULT_COUNT)
      .map(([name, locality, lat, lng]) => ({ name, locality, lat, lng }));
  },
};
