import type { KeyValueStorage } from '../records/recordPersister';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  shouldFailWrite: (key: string) => boolean = () => false;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.shouldFailWrite(key)) {
      throw new Error('database or disk is full');
    }
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }
}
