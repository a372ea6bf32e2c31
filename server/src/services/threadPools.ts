import { Piscina } from 'piscina';
// sharp's manual requires the main thread to load it before any worker thread.
import 'sharp';

const IDLE_TIMEOUT_MS = 5 * 60_000;

/** Separate pools, so that a long report never delays an upload. */
export interface ThreadPools {
  images: Piscina;
  exports: Piscina;
  imports: Piscina;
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
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  const importPool = new Piscina({
    filename: require.resolve('../imports/posters/worker'),
    name: 'runPlanTask',
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: IDLE_TIMEOUT_MS,
    // A small workbook can declare billions of empty cells.
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });
  return {
    images: imagePool,
    exports: exportPool,
    imports: importPool,
    async close() {
      await Promise.all([
        imagePool.destroy(),
        exportPool.destroy(),
        importPool.destroy(),
      ]);
    },
  };
}
