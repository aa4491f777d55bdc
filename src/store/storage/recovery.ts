import { healthChanged } from '../health';
import { isUnderWay, jobsRecorded, selectJobs } from '../history';
import { refreshOutputs } from '../outputs';
import { doneJob, stoppedJob } from '../queue/jobs';
import type { Thunk } from '../types';
import type { EndedJob, QueuedJob, RunningJob } from './format';
import { sweepThumbnails } from './leftovers';

function settled(job: QueuedJob | RunningJob, outputs: Record<string, number> | null): EndedJob {
  // A file gets its name only once it has been checked, so its job did finish.
  const sizeBytes = job.status === 'running' && outputs?.[job.outputName];
  return sizeBytes
    ? doneJob(job, { ...job, sizeBytes, copied: false, overEstimate: false })
    : stoppedJob(job, 'INTERRUPTED');
}

/** Settles the jobs that the last run left queued or running, and clears up after them. */
export const recover =
  (): Thunk =>
  async (dispatch, getState, { device, flush }) => {
    // If the folders cannot be made, the next job says so.
    await Promise.allSettled([device.files.prepare()]);
    await dispatch(refreshOutputs());
    const stale = selectJobs(getState()).filter(isUnderWay);
    dispatch(jobsRecorded(stale.map(job => settled(job, getState().outputs))));
    dispatch(healthChanged({ launched: true }));
    await flush();
    await dispatch(sweepThumbnails());
  };
