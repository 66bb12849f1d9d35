export const FAKE_NOTION_TOKEN_PREFIX = 'ntn_sample_';

export function getFakeNotionToken(ownerId: string): string {
  return FAKE_NOTION_TOKEN_PREFIX + ownerId;
}
