import { APP_LINK_PREFIX } from '@nowlane/core';

/** @param path A path of `navigation/linking.ts`, or `quick-add`. */
export function buildAppLink(path = ''): string {
  return APP_LINK_PREFIX + path;
}
