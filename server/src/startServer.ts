import { createApp } from './createApp';
import { startHttpServer } from './httpServer';
import { createJobQueue, startBoss } from './jobs/jobQueue';
import { startWorker } from './jobs/startWorker';
import type { Recognizer } from './recognition/types';
import { routes } from './routes';
import { healthRoutes } from './routes/health';
import type { ServerDependencies, ServiceContext } from './services/context';
import { createSearchIndexCache } from './services/lookUp/searchIndexCache';
import { createRateLimiter, type RateLimits } from './services/rateLimiter';
import { createThreadPools } from './services/threadPools';

/** Below the 10 s after which container runtimes send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 8_000;

export interface ServerOptions extends ServerDependencies {
  /** The migrated database that `connectDatabase` has already opened. */
  databaseUrl: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  rateLimits: RateLimits;
  /** Without one, this server runs no jobs. The caller closes it. */
  recognizer?: Recognizer;
  /** How many scans run at once: the recognizer's thread count. */
  scanConcurrency?: number;
  /** When false, only GET /health is served. */
  isApiEnabled?: boolean;
  /** Addresses and subnets whose X-Forwarded-For header is believed. */
  trustedProxies?: string[];
}

interface RunningServer {
  url: string;
  /** Lets an entry point call services directly. */
  context: ServiceContext;
  /** Finishes the requests and jobs in flight, then releases all resources. */
  close(): Promise<void>;
}

export async function startServer({
  databaseUrl,
  host,
  port,
  rateLimits,
  recognizer,
  scanConcurrency = 1,
  isApiEnabled = true,
  trustedProxies = [],
  ...dependencies
}: ServerOptions): Promise<RunningServer> {
  const boss = await startBoss(databaseUrl, dependencies.logger);
  const context: ServiceContext = {
    ...dependencies,
    jobQueue: createJobQueue(boss),
    rateLimiter: createRateLimiter(rateLimits, dependencies.appSecret),
    searchIndex: createSearchIndexCache(),
    threadPools: createThreadPools(),
  };
  if (isApiEnabled) {
    // In the background, so that neither the start nor the first search waits.
    context.searchIndex
      .getCurrent()
      .catch((error: Error) =>
        context.logger.warn({ err: error }, 'The search index did not load'),
      );
  }
  const closeContext = () =>
    Promise.all([boss.stop(), context.threadPools.close()]);

  try {
    const app = createApp(
      isApiEnabled ? routes : healthRoutes,
      context,
      trustedProxies,
    );
    const httpServer = await startHttpServer(app, host, port);
    const worker =
      recognizer &&
      (await startWorker(boss, context, {
        databaseUrl,
        recognizer,
        scanConcurrency,
      }));
    return {
      url: httpServer.url,
      context,
      async close() {
        await Promise.all([
          httpServer.stop(SHUTDOWN_TIMEOUT_MS),
          worker?.stop(SHUTDOWN_TIMEOUT_MS),
        ]);
        await closeContext();
      },
    };
  } catch (error) {
    await closeContext();
    throw error;
  }
}
