/** Lets a test suspend the calls of a stand-in, to simulate a hang or a race. */
export class Gate {
  private isHeld = false;
  private resolvers: (() => void)[] = [];

  /** The number of calls that are suspended now. */
  get heldCount(): number {
    return this.resolvers.length;
  }

  /** Suspends every call until `release`. */
  hold(): void {
    this.isHeld = true;
  }

  release(): void {
    this.isHeld = false;
    for (const resolve of this.resolvers.splice(0)) resolve();
  }

  protected async waitForRelease(): Promise<void> {
    if (this.isHeld) {
      await new Promise<void>(resolve => this.resolvers.push(resolve));
    }
  }
}
