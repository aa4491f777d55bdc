import uuid from 'react-native-uuid';
import { estimatedBytes } from '../utils/media/plan/estimate';
import { failureMessage, type FailureCode } from '../utils/media/failure';
import { outputName } from '../utils/media/job/names';
import { planDurationMs, type Plan } from '../utils/media/plan/plan';
import { describeChange } from '../utils/text/savings';
import type { Request } from '../utils/media/tools/catalogue';
import { formatBytes } from '../utils/text/units';
import type { DoneJob, Job, RunningJob } from './format';
import type { RootState } from './types';

export function newJob(
  { prefs, history }: RootState,
  parts: { request: Request; plan: Plan; sourceName: string; onDisk: string[] },
): RunningJob {
  const { request, plan, sourceName, onDisk } = parts;
  const at = new Date();
  return {
    id: uuid.v4(),
    status: 'running',
    request,
    sourceName,
    sourceSizeBytes: plan.sourceBytes,
    estimatedBytes: estimatedBytes(plan),
    outputName: outputName({
      sourceName: prefs.keepNamePrefix ? sourceName : null,
      tool: request.tool,
      at,
      taken: [...onDisk, ...Object.values(history).map(job => job.outputName)],
    }),
    width: plan.video.width,
    height: plan.video.height,
    durationMs: Math.round(planDurationMs(plan)),
    createdAt: at.toISOString(),
  };
}

const ended = (job: RunningJob) => ({ ...job, finishedAt: new Date().toISOString() });

export const doneJob = (job: RunningJob, outputSizeBytes: number): DoneJob => ({
  ...ended(job),
  status: 'done',
  outputSizeBytes,
  savedToGallery: false,
});

export const stoppedJob = (job: RunningJob, errorCode: FailureCode): Exclude<Job, RunningJob> =>
  errorCode === 'CANCELLED'
    ? { ...ended(job), status: 'cancelled' }
    : { ...ended(job), status: 'failed', errorCode };

/** The notification for a job that ended out of sight. */
export function reportOn(job: Job) {
  if (job.status === 'done') {
    const change = describeChange(job.sourceSizeBytes, job.outputSizeBytes);
    return { title: 'Your video is ready', body: `${formatBytes(job.outputSizeBytes)}, ${change}` };
  }
  return job.status === 'failed'
    ? { title: "Your video couldn't be finished", body: failureMessage(job.errorCode) }
    : null;
}
