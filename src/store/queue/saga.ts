import { call, cancel, fork, put, take } from 'typed-redux-saga';
import type { Activity, Presence } from '../../utils/device/types';
import { describeWork, reportOnOne, reportOnSeveral } from '../../utils/text/reports';
import { currentState, until } from '../effects';
import { jobsRecorded } from '../history';
import type { RootState, Services } from '../types';
import { queuedJob, stoppedJob } from './jobs';
import { selectSummary } from './outcome';
import { selectProgress } from './progress';
import { isRunning, queueEnded, type Queue } from './queue';
import { runOrder } from './runOrder';

function activityOf(state: RootState): Activity | null {
  const progress = selectProgress(state);
  return (
    progress && {
      title: describeWork(progress),
      sourceName: progress.order.video.name,
      percent: Math.floor(progress.fraction * 100),
    }
  );
}

/** Keeps the system's notice of the whole queue up to date. */
function* announce(presence: Presence) {
  let shown = yield* until(activityOf);
  presence.begin(shown);
  for (;;) {
    yield* take('*');
    const activity = activityOf(yield* currentState());
    if (activity && JSON.stringify(activity) !== JSON.stringify(shown)) {
      shown = activity;
      presence.progress(activity);
    }
  }
}

function reportOn(state: RootState) {
  const summary = selectSummary(state);
  if (!summary || state.queue?.stopping) {
    return null;
  }
  const { tool, done, problems } = summary;
  return state.queue?.several ? reportOnSeveral(summary) : reportOnOne(tool, done[0], problems[0]);
}

function* runQueue(services: Services, { orders, startedAt }: Queue) {
  const waiting = orders
    .filter(order => order.status === 'queued')
    // A millisecond apart, so that My Files keeps their order.
    .map((order, i, all) => ({ order, job: queuedJob(order, startedAt - (all.length - 1 - i)) }));
  const announcing = yield* fork(announce, services.device.presence);
  if (waiting.length > 1) {
    yield* put(jobsRecorded(waiting.map(({ job }) => job)));
  }
  for (const [i, { order, job }] of waiting.entries()) {
    const code = yield* runOrder(services, order, job);
    const { queue } = yield* currentState();
    if (queue?.stopping || code === 'NO_STORAGE') {
      const cause = queue?.stopping ? 'CANCELLED' : 'NO_STORAGE';
      const left = waiting.slice(i + 1);
      yield* put(jobsRecorded(left.map(each => stoppedJob(each.job, cause))));
      break;
    }
  }
  yield* call(services.flush);
  yield* cancel(announcing);
  const report = reportOn(yield* currentState());
  yield* call(() => services.device.presence.end(report));
  yield* put(queueEnded());
}

/** One job runs at a time. */
export function* queueSaga(services: Services) {
  for (;;) {
    yield* runQueue(services, yield* until(({ queue }) => isRunning(queue) && queue));
  }
}
