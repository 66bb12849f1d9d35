/** Matches `scheme` in app.json. */
export const APP_LINK_PREFIX = 'nowlane://';

/** @param path A path of `navigation/linking.ts`, or `quick-add`. */
export function buildAppLink(path = ''): string {
  return APP_LINK_PREFIX + path;
}
