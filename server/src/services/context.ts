import type { Logger } from 'pino';
import type { JobQueue } from '../jobs/jobQueue';
import type { PurchaseVerifier } from './accounts/PurchaseVerifier';
import type { MediaStore } from './images/mediaStore';
import type { SearchIndexCache } from './lookUp/searchIndexCache';
import type { Mailer } from './mailer';
import type { RateLimiter } from './rateLimiter';
import type { ThreadPools } from './threadPools';

export interface Clock {
  now(): Date;
}

/** What an entry point hands to the server. */
export interface ServerDependencies {
  /** The key of every keyed hash. */
  appSecret: string;
  mailer: Mailer;
  mediaStore: MediaStore;
  /** Without one, every proof of purchase is refused. */
  purchaseVerifier?: PurchaseVerifier;
  clock: Clock;
  logger: Logger;
}

/** What a running server shares with its routes and jobs. */
export interface ServiceContext extends ServerDependencies {
  jobQueue: JobQueue;
  rateLimiter: RateLimiter;
  searchIndex: SearchIndexCache;
  threadPools: ThreadPools;
}
