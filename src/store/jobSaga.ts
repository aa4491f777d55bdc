import { buffers, channel, type Channel } from 'redux-saga';
import { call, cancel, fork, put, select, take, takeLeading } from 'typed-redux-saga';
import type { Device, Order } from '../utils/device/types';
import { storageNeeded } from '../utils/media/plan/estimate';
import { asFailure, Failure } from '../utils/media/failure';
import { planRequest, type Request } from '../utils/media/tools/catalogue';
import type { RunningJob } from './format';
import { jobRecorded } from './history';
import { doneJob, newJob, reportOn, stoppedJob } from './jobs';
import {
  cancelRequested,
  jobBegan,
  jobEnded,
  jobProgressed,
  jobRequested,
  jobRestarted,
  type Ending,
} from './liveJob';
import type { RootState, Services } from './types';

const currentState = () => select((state: RootState) => state);

function* relayProgress(device: Device, fractions: Channel<number>) {
  let shownPercent = 0;
  for (;;) {
    const fraction = yield* take(fractions);
    yield* put(jobProgressed({ fraction, at: Date.now() }));
    if (Math.floor(fraction * 100) !== shownPercent) {
      shownPercent = Math.floor(fraction * 100);
      device.presence.progress(shownPercent);
    }
  }
}

/** Null if the system took the encoder away. Returns only once FFmpeg has exited. */
function* encodeOnce(device: Device, order: Order) {
  const { liveJob } = yield* currentState();
  if (liveJob.status === 'running' && liveJob.cancelling) {
    throw new Failure('CANCELLED');
  }
  const stop = new AbortController();
  const fractions = channel<number>(buffers.expanding());
  let suspended = false;
  const stopListening = device.presence.onSuspend(() => {
    suspended = true;
    stop.abort();
  });
  const helpers = [
    yield* fork(relayProgress, device, fractions),
    yield* fork(function* () {
      yield* take(cancelRequested);
      stop.abort();
    }),
  ];
  try {
    return yield* call(() => device.media.encode(order, fractions.put, stop.signal));
  } catch (error) {
    if (suspended) {
      return null;
    }
    throw error;
  } finally {
    stopListening();
    yield* cancel(helpers);
  }
}

function* finish(device: Device, job: RunningJob, order: Order) {
  try {
    for (;;) {
      yield* call(() => device.presence.resumed());
      const output = yield* encodeOnce(device, order);
      if (output) {
        return doneJob(job, output.sizeBytes);
      }
      yield* put(jobRestarted());
    }
  } catch (error) {
    return stoppedJob(job, asFailure(error).code);
  }
}

function* carryOut({ device, flush }: Services, request: Request) {
  const { draft } = yield* currentState();
  if (draft.status !== 'ready') {
    throw new Failure('UNREADABLE');
  }
  const { video, source } = draft;
  const plan = planRequest(source, request);
  if ((yield* call(() => device.files.freeBytes())) < storageNeeded(plan)) {
    throw new Failure('NO_STORAGE');
  }
  const onDisk = Object.keys(yield* call(() => device.files.listOutputs()));
  const job = newJob(yield* currentState(), { request, plan, sourceName: video.name, onDisk });

  device.presence.begin(video.name);
  yield* put(jobRecorded(job));
  yield* call(flush);
  const order = { jobId: job.id, video, plan, outputName: job.outputName };
  const ended = yield* finish(device, job, order);
  yield* put(jobRecorded(ended));
  yield* call(flush);
  yield* call(() => device.presence.end(reportOn(ended)));
  return ended;
}

function* runJob(services: Services, { payload: request }: ReturnType<typeof jobRequested>) {
  yield* put(jobBegan(Date.now()));
  let ending: Ending;
  try {
    const job = yield* carryOut(services, request);
    ending =
      job.status === 'failed'
        ? { status: 'failed', code: job.errorCode }
        : { status: job.status, jobId: job.id };
  } catch (error) {
    ending = { status: 'failed', code: asFailure(error).code };
  }
  yield* put(jobEnded(ending));
}

/** One job at a time: a request that comes during a job is dropped. */
export function* jobSaga(services: Services) {
  yield* takeLeading(jobRequested, runJob, services);
}
