export interface Demand {
  /** Lower goes first. It is asked again before each job, because the player keeps turning. */
  readonly priority: () => number;
  readonly signal?: AbortSignal;
}

export const BACKGROUND: Demand = { priority: () => Infinity };

/** One job at a time: two scans decoded at once take twice the memory and finish no sooner. */
export class RenderQueue {
  private readonly waiting = new Map<() => void, Demand>();
  private busy = false;

  async run<T>(demand: Demand, job: () => Promise<T>): Promise<T> {
    if (this.busy) await new Promise<void>((start) => this.waiting.set(start, demand));
    this.busy = true;
    try {
      demand.signal?.throwIfAborted();
      return await job();
    } finally {
      this.startNext();
    }
  }

  private startNext(): void {
    const rank = ({ signal, priority }: Demand) => (signal?.aborted ? -Infinity : priority());
    const [first] = [...this.waiting].sort(([, a], [, b]) => rank(a) - rank(b) || 0);
    this.busy = first !== undefined;
    if (!first) return;
    this.waiting.delete(first[0]);
    first[0]();
  }
}
