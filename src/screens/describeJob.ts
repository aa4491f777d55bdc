import { format } from 'date-fns/format';
import type { Job } from '../store/format';

const STATUSES = { running: 'Running', done: 'Done', failed: 'Failed', cancelled: 'Cancelled' };

export const statusOf = (job: Job, missing: boolean): string =>
  missing ? 'File missing' : STATUSES[job.status];

/** A job that made no file goes by its source's name. */
export const nameOf = (job: Job): string =>
  job.status === 'done' ? job.outputName : job.sourceName;

export const dateOf = (job: Job): string => format(new Date(job.createdAt), 'd MMM yyyy, HH:mm');
