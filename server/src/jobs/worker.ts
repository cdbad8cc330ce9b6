import { Logger, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import { features } from '../features';
import type { ServerParts } from '../parts';
import { freeAbandonedJob } from './free-abandoned';
import type { Job } from './job';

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

export function startWorker(parts: ServerParts): Promise<Runner> {
  // These go ahead of a backlog of mail.
  const crontab = jobs.flatMap(({ name, schedule }) => (schedule ? `${schedule} ${name} ?max=1&priority=-1` : []));
  return run({ ...workerOptions(parts), concurrency: 2, crontab: `${crontab.join('\n')}\n` });
}
