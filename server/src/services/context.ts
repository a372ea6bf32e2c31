import type { Logger } from 'pino';

export interface Clock {
  now(): Date;
}

/** What a running server shares with its routes and jobs. */
export interface ServiceContext {
  clock: Clock;
  logger: Logger;
}
