import { healthChanged } from './health';
import { jobRecorded, selectJobs } from './history';
import { doneJob, stoppedJob } from './jobs';
import { refreshOutputs } from './outputs';
import type { Thunk } from './types';

/** Settles the jobs that the last run left running, and clears up after them. */
export const recover =
  (): Thunk =>
  async (dispatch, getState, { device, flush }) => {
    // If the folders cannot be made, the next job says so.
    await Promise.allSettled([device.files.prepare()]);
    await dispatch(refreshOutputs());
    for (const job of selectJobs(getState()).filter(each => each.status === 'running')) {
      // A file gets its name only once it has been checked, so this job did finish.
      const size = getState().outputs?.[job.outputName];
      dispatch(jobRecorded(size ? doneJob(job, size) : stoppedJob(job, 'INTERRUPTED')));
      if (!size) {
        await Promise.allSettled([device.files.removeThumbnail(job.id)]);
      }
    }
    dispatch(healthChanged({ launched: true }));
    await flush();
  };
