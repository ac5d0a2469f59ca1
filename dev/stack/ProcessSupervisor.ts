import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;

export interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  env?: Record<string, string>;
  cwd?: string;
}

/** Starts the stack's processes, logs each to its own file, and stops them in reverse order. */
export class ProcessSupervisor {
  private readonly cleanupTasks: (() => Promise<unknown>)[] = [];
  private readonly serverExits: Promise<Error>[] = [];

  constructor(readonly outputDirectory: string) {
    mkdirSync(outputDirectory, { recursive: true });
  }

  addCleanupTask(task: () => Promise<unknown>): void {
    this.cleanupTasks.push(task);
  }

  async runToCompletion(options: ProcessOptions): Promise<void> {
    const exitCode = await this.spawnProcess(options);
    if (exitCode !== 0) throw this.createFailure(options.name, `exited with code ${String(exitCode)}`);
  }

  /** Resolves once `sendProbe` gets a successful response. */
  async startServer(options: ProcessOptions, sendProbe: () => Promise<Response>): Promise<void> {
    const exit = this.spawnProcess(options).then(() => this.createFailure(options.name, 'exited'));
    this.serverExits.push(exit);
    const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
    let lastOutcome: unknown;
    while (Date.now() < deadlineMs) {
      lastOutcome = await sendProbe().catch((error: unknown) => error);
      if (lastOutcome instanceof Response && lastOutcome.ok) return;
      const exitError = await Promise.race([exit, sleep(POLL_INTERVAL_MS, null)]);
      if (exitError !== null) throw exitError;
    }
    throw this.createFailure(options.name, `was not ready after ${STARTUP_TIMEOUT_MS} ms`, lastOutcome);
  }

  /** Resolves to an error that names the first server to exit. */
  waitForServerExit(): Promise<Error> {
    return Promise.race(this.serverExits);
  }

  async stopAll(): Promise<void> {
    for (let task = this.cleanupTasks.pop(); task !== undefined; task = this.cleanupTasks.pop()) await task();
  }

  private spawnProcess({ name, command, args, env, cwd }: ProcessOptions): Promise<number | null> {
    const logDescriptor = openSync(this.getLogPath(name), 'w');
    // Its own process group keeps Ctrl-C from arriving twice, which makes the Firebase CLI orphan Java.
    const child = spawn(command, args, {
      cwd,
      detached: true,
      env: { ...process.env, ...env },
      stdio: ['ignore', logDescriptor, logDescriptor],
    });
    const exit = once(child, 'exit').then(() => child.exitCode);
    this.addCleanupTask(async () => {
      if (child.pid === undefined || child.exitCode !== null || child.signalCode !== null) return;
      process.kill(-child.pid, 'SIGINT');
      await exit;
    });
    return exit;
  }

  private getLogPath(name: string): string {
    return path.join(this.outputDirectory, `${name}.log`);
  }

  private createFailure(name: string, problem: string, cause?: unknown): Error {
    return new Error(`Process "${name}" ${problem}. See ${this.getLogPath(name)}.`, { cause });
  }
}
