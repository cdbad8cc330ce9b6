import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type RunnerOptions, type Task } from 'graphile-worker';
import { features } from '../features';
import type { ServerParts } from '../parts';
import { freeAbandonedJob } from './free-abandoned';
import type { Job } from './job';

const RESTART_AFTER_MS = 1000;

const jobs = [freeAbandonedJob, ...features.flatMap((feature) => feature.jobs ?? [])];

function asTask(parts: ServerParts, job: Job): Task {
  return async (payload) => {
    try {
      await job.run(parts, payload);
    } catch (err) {
      parts.logger.error({ err, job: job.name }, 'A job failed');
      // The queue stores and logs an error's message, which could quote personal data.
      throw new Error('See the server log');
    }
  };
}

export function workerOptions(parts: ServerParts): RunnerOptions {
  return {
    pgPool: parts.db.$client,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, asTask(parts, job)])),
    logger: new Logger(() => (level, message) => {
      if (level === 'error') parts.logger.error(message);
    }),
  };
}

async function runUntil(parts: ServerParts, stopped: Promise<unknown>): Promise<void> {
  // These go ahead of a backlog of mail.
  const crontab = jobs.flatMap(({ name, schedule }) => (schedule ? `${schedule} ${name} ?max=1&priority=-1` : []));
  const runner = await run({
    ...workerOptions(parts),
    concurrency: 2,
    crontab: `${crontab.join('\n')}\n`,
    // Unbatched, a job that ends while PostgreSQL is away ends the whole process. Batched, it ends only this runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  await Promise.race([runner.promise, stopped.then(() => runner.stop())]);
}

/** Runs jobs until it is stopped, starting again whenever the runner gives up. */
export function startWorker(parts: ServerParts): { stop(): Promise<void> } {
  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort');

  async function keepRunning(): Promise<void> {
    while (!stopping.signal.aborted) {
      await runUntil(parts, stopped).catch((err) => parts.logger.error({ err }, 'The job worker failed'));
      await Promise.race([sleep(RESTART_AFTER_MS), stopped]);
    }
  }

  const running = keepRunning();
  return {
    stop() {
      stopping.abort();
      return running;
    },
  };
}
