// The keychain and the key-value storage, in memory.

import type {
  KeyValueStorage,
  TokenStorage,
} from '../../src/services/device/types';

export class FakeTokenStorage implements TokenStorage {
  constructor(
    public token: string | null = null,
    public isReadable = true
  ) {}

  async readToken(): Promise<string | null> {
    if (!this.isReadable) {
      throw new Error('The keychain is not readable');
    }
    return this.token;
  }

  async writeToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}

export class FakeKeyValueStorage implements KeyValueStorage {
  private readonly valuesByKey: Map<string, string>;

  constructor(items: Record<string, string> = {}) {
    this.valuesByKey = new Map(Object.entries(items));
  }

  get items(): Record<string, string> {
    return Object.fromEntries(this.valuesByKey);
  }

  async getItem(key: string): Promise<string | null> {
    return this.valuesByKey.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.valuesByKey.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.valuesByKey.delete(key);
  }
}
