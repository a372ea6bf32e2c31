import type {
  KeyValueStore,
  NetworkStatus,
  TokenStore,
} from '../../../app/src/services/device';

const MAX_VALUE_BYTES = 2_000_000;

/** Refuses values over 2 MB, as Android does, and every write while `isFull`. */
export class MemoryStorage implements KeyValueStore {
  readonly values = new Map<string, string>();
  isFull = false;

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>) {
    if (this.isFull) throw new Error('SQLITE_FULL');
    if (
      Object.values(entries).some(
        value => Buffer.byteLength(value) > MAX_VALUE_BYTES,
      )
    ) {
      throw new Error(`Value exceeds ${MAX_VALUE_BYTES} bytes`);
    }
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }
}

export class MemoryTokenStore implements TokenStore {
  token: string | null = null;

  async getToken() {
    return this.token;
  }

  async setToken(token: string) {
    this.token = token;
  }

  async clearToken() {
    this.token = null;
  }
}

export class MemoryNetwork implements NetworkStatus {
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  subscribe(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }
}
