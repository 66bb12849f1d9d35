import type { Place, Places } from '@nowlane/mobile/src/services/location/places';

const FAKE_PLACES: Place[] = [
  { name: 'Corner Pharmacy', locality: 'Testville', lat: 10, lng: 20 },
  { name: 'Town Library', locality: 'Testville', lat: 10.02, lng: 20.01 },
];

export const fakePlaces: Places = {
  searchPlaces: async (query) =>
    FAKE_PLACES.filter(({ name }) => name.toLowerCase().includes(query.toLowerCase())),
};
