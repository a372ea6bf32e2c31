import { Piscina } from 'piscina';
// sharp's manual requires the main thread to load it before any worker thread.
import 'sharp';

const EXPORT_IDLE_TIMEOUT_MS = 5 * 60_000;

/** Separate pools, so that a long report never delays an upload. */
export interface ThreadPools {
  images: Piscina;
  exports: Piscina;
  close(): Promise<void>;
}

export function createThreadPools(): ThreadPools {
  const imagePool = new Piscina({
    filename: require.resolve('./images/worker'),
    name: 'processImage',
    minThreads: 1,
    // sharp runs on libuv's four threads, which file reads need as well.
    maxThreads: 2,
    idleTimeout: Infinity,
    // With atomics, an idle thread never frees the last photo's buffers.
    atomics: 'disabled',
  });
  const exportPool = new Piscina({
    filename: require.resolve('./exports/worker'),
    name: 'renderReport',
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: EXPORT_IDLE_TIMEOUT_MS,
  });
  return {
    images: imagePool,
    exports: exportPool,
    async close() {
      await Promise.all([imagePool.destroy(), exportPool.destroy()]);
    },
  };
}
