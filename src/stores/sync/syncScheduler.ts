import { getRetryDelayMs } from '@/lib/backoff';

/** Runs `task` on request, one run at a time, and repeats a failed run with backoff. */
export class SyncScheduler {
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isRunning = false;
  private isRerunRequested = false;
  private isStopped = false;

  constructor(private readonly task: () => Promise<void>) {}

  /** After a failure this does nothing, because the scheduled retry covers the request. */
  requestRun(): void {
    if (this.failureCount === 0 || this.isRunning) {
      this.forceRun();
    }
  }

  /** Runs without waiting for a scheduled retry. */
  forceRun(): void {
    clearTimeout(this.retryTimer);
    this.isRerunRequested = true;
    if (!this.isRunning) {
      void this.runTask();
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runTask(): Promise<void> {
    this.isRunning = true;
    try {
      while (this.isRerunRequested && !this.isStopped) {
        this.isRerunRequested = false;
        await this.task();
        this.failureCount = 0;
      }
    } catch {
      this.scheduleRetry();
    } finally {
      this.isRunning = false;
    }
  }

  private scheduleRetry(): void {
    if (!this.isStopped) {
      this.retryTimer = setTimeout(() => this.forceRun(), getRetryDelayMs(this.failureCount));
      this.failureCount += 1;
    }
  }
}
