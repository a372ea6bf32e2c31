import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import type { Clock } from '../../server/src/services/context';

/** Follows the system time until it is set, and then stands still. */
export class SettableClock implements Clock {
  private fixedTime: number | null = null;

  now(): Date {
    return new Date(this.fixedTime ?? Date.now());
  }

  set(instant: Date | string): void {
    this.fixedTime = new Date(instant).getTime();
  }

  advance(duration: Duration): void {
    this.fixedTime = this.now().getTime() + milliseconds(duration);
  }

  reset(): void {
    this.fixedTime = null;
  }
}
