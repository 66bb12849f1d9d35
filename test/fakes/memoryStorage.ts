import type { KeyValueStorage } from '@nowlane/mobile/src/store/persistence/keyValueStorage';

/** In-memory storage that, like AsyncStorage on iOS, can fail between two keys of one call. */
export class MemoryStorage implements KeyValueStorage {
  /** The number of keys that can still be written or removed before every write fails. */
  remainingWriteCount = Infinity;
  isReadable = true;
  readonly writtenKeys: string[] = [];

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys(): Promise<string[]> {
    return Array.from(this.values.keys());
  }

  async multiGet(keys: string[]): Promise<[string, string | null][]> {
    if (!this.isReadable) throw new Error('Simulated read failure');
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) {
      this.recordWrite(key);
      this.values.set(key, value);
    }
  }

  async multiRemove(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.recordWrite(key);
      this.values.delete(key);
    }
  }

  private recordWrite(key: string): void {
    if (this.remainingWriteCount <= 0) throw new Error('Simulated write failure');
    this.remainingWriteCount -= 1;
    this.writtenKeys.push(key);
  }
}
