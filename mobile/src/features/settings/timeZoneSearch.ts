// Hermes has no `Intl.supportedValuesOf`, so the zones come from a bundled list.
import { compareStrings, foldText, parseSearchTerms } from '@nowlane/core';
import { rawTimeZones } from '@vvo/tzdb';
import { getZoneCity } from './timeZoneLabels';

export type ZoneOption = { timeZone: string; city: string; description: string };

type ZoneEntry = ZoneOption & { searchText: string };

let zoneEntries: ZoneEntry[] | undefined;

function listZoneEntries(): ZoneEntry[] {
  return (zoneEntries ??= rawTimeZones
    .map(({ name, countryName, alternativeName, abbreviation, mainCities }) => ({
      timeZone: name,
      city: getZoneCity(name),
      description: [countryName, alternativeName].filter(Boolean).join(' · '),
      searchText: foldText(
        [name, getZoneCity(name), countryName, alternativeName, abbreviation, ...mainCities].join(
          ' ',
        ),
      ),
    }))
    .sort((a, b) => compareStrings(a.city, b.city)));
}

/** Also describes a zone that the list lacks, such as an alias that a device reports. */
export function getZoneOption(timeZone: string): ZoneOption {
  const entry = listZoneEntries().find((other) => other.timeZone === timeZone);
  return entry ?? { timeZone, city: getZoneCity(timeZone), description: '' };
}

/** Matches cities, countries and zone names. Zones whose own city starts with `query` are first. */
export function searchTimeZones(query: string): ZoneOption[] {
  const terms = parseSearchTerms(query);
  const matches = listZoneEntries().filter(({ searchText }) =>
    terms.every((term) => searchText.includes(term)),
  );
  const cityMatches = matches.filter(({ city }) => foldText(city).startsWith(terms.join(' ')));
  return Array.from(new Set([...cityMatches, ...matches]));
}
