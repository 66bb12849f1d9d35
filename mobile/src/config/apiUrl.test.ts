import { expect, it } from 'vitest';
import { validateApiUrl } from './apiUrl';

it.each([
  ['https://api.example.com/', 'https://api.example.com'],
  ['http://localhost:4000', 'http://localhost:4000'],
  ['http://[::1]:4000', 'http://[::1]:4000'],
])('accepts %s', (apiUrl, expected) => {
  expect(validateApiUrl(apiUrl)).toBe(expected);
});

it.each(['http://api.example.com', 'http://localhost.example.com'])('rejects %s', (apiUrl) => {
  expect(() => validateApiUrl(apiUrl)).toThrow('must use https:');
});

it('names the variable when no address is configured', () => {
  expect(() => validateApiUrl(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
