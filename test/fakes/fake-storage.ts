import type { KeyValueStorage } from '@/services/storage/key-value-storage';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** Keys whose reads reject. */
  readonly unreadableKeys = new Set<string>();
  isFull = false;

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key)) throw new Error(`Reading key "${key}" failed.`);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error(`Writing key "${key}" failed: the disk is full.`);
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}
