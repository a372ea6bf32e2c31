/** Lets a test suspend the calls of a stand-in, to simulate a hang or a race. */
export class Gate {
  private isSuspended = false;
  private resolvers: (() => void)[] = [];

  /** The number of calls that are suspended now. */
  get suspendedCount(): number {
    return this.resolvers.length;
  }

  /** Suspends every call until `release`. */
  hold(): void {
    this.isSuspended = true;
  }

  release(): void {
    this.isSuspended = false;
    for (const resolve of this.resolvers.splice(0)) resolve();
  }

  protected async waitForRelease(): Promise<void> {
    if (this.isSuspended) {
      await new Promise<void>(resolve => this.resolvers.push(resolve));
    }
  }
}
