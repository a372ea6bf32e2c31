import type { MediaStore } from '../../server/src/services/images/mediaStore';
import { Gate } from './Gate';

/** `hold` suspends writes, which makes an upload time out. */
export class MemoryMediaStore extends Gate implements MediaStore {
  readonly files = new Map<string, Uint8Array>();
  /**
   * While set, writes and removals reject with it. An ApiError reaches the
   * client unchanged, so `too_large` gives 413 and `unauthorized` gives 401.
   */
  failure: Error | null = null;

  async write(name: string, bytes: Uint8Array): Promise<void> {
    await this.waitForRelease();
    if (this.failure) throw this.failure;
    this.files.set(name, bytes);
  }

  async read(name: string): Promise<Uint8Array | null> {
    return this.files.get(name) ?? null;
  }

  async getSize(name: string): Promise<number> {
    return this.files.get(name)?.length ?? 0;
  }

  async remove(name: string): Promise<void> {
    if (this.failure) throw this.failure;
    this.files.delete(name);
  }

  hasImage(imageKey: string): boolean {
    return [...this.files.keys()].some(name => name.startsWith(imageKey));
  }
}
