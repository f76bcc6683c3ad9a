const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 4000;

/** Runs one pass at a time. A pass that returns false is tried again, ever more patiently. */
export class SerialLoop {
  private readonly pass: () => Promise<boolean>;
  private running: Promise<void> | null = null;
  private wanted = false;
  private retryDelay = FIRST_RETRY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(pass: () => Promise<boolean>) {
    this.pass = pass;
  }

  /** Resolves once a pass that began after this call has ended. */
  run(): Promise<void> {
    this.wanted = true;
    return (this.running ??= Promise.resolve().then(() => this.runWhileWanted()));
  }

  async idle(): Promise<void> {
    await this.running;
  }

  async stop(): Promise<void> {
    await this.running;
    clearTimeout(this.retryTimer);
  }

  private async runWhileWanted(): Promise<void> {
    clearTimeout(this.retryTimer);
    let succeeded = false;
    try {
      while (this.wanted) {
        this.wanted = false;
        succeeded = await this.pass();
      }
    } finally {
      this.running = null;
      if (!succeeded) this.retryTimer = setTimeout(() => void this.run(), this.retryDelay);
      this.retryDelay = succeeded ? FIRST_RETRY_MS : Math.min(this.retryDelay * 2, LAST_RETRY_MS);
    }
  }
}
