import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { latch, type Latch } from './latch';
import { clearNotice, showNotice, showProgress } from './notices';
import type { Presence } from './types';

interface Job {
  sourceName: string;
  percent: number;
  /** Null until Android's foreground service has started. */
  shownPercent: number | null;
  ended: Latch;
  stopWatching(): void;
}

let job: Job | null = null;
let queue: Promise<unknown> = Promise.resolve();

// Android runs JavaScript's timers in the background only while this task is pending.
notifee.registerForegroundService(async () => {
  await job?.ended.opened;
});

/** A job never depends on a notice, so a refusal ends here. */
const ignoreRefusal = () => {};

/** Android takes each call on a thread of its own. A late update would restart a stopped service. */
function inTurn(step: () => Promise<unknown>): Promise<unknown> {
  queue = queue.then(step).catch(ignoreRefusal);
  return queue;
}

function updateService(current: Job): void {
  if (Platform.OS !== 'android') {
    return;
  }
  inTurn(async () => {
    const { sourceName, percent } = current;
    if (job === current && percent !== current.shownPercent) {
      await showProgress(sourceName, percent);
      current.shownPercent = percent;
    }
  });
}

const isInBackground = () => AppState.currentState === 'background';
const isSuspended = () => Platform.OS === 'ios' && isInBackground();

function watchState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function announcePause(sourceName: string): void {
  if (isSuspended()) {
    inTurn(() => showNotice('Compression paused', `Open the app to go on with ${sourceName}.`));
  } else {
    inTurn(clearNotice);
  }
}

export const presence: Presence = {
  begin(sourceName) {
    activateKeepAwake();
    const stopWatching = watchState(() => announcePause(sourceName));
    job = { sourceName, percent: 0, shownPercent: null, ended: latch(), stopWatching };
    updateService(job);
    inTurn(async () => {
      // Not awaited: the dialog can stay open for the whole job.
      notifee.requestPermission({ badge: false, carPlay: false }).catch(ignoreRefusal);
    });
  },

  progress(percent) {
    if (job) {
      job.percent = percent;
      updateService(job);
    }
  },

  async end(report) {
    const current = job;
    job = null;
    current?.stopWatching();
    deactivateKeepAwake();
    // The report goes first: once the service has stopped, Android may freeze the app.
    inTurn(() =>
      report && isInBackground() ? showNotice(report.title, report.body) : clearNotice(),
    );
    await inTurn(async () => {
      // notify-kit stops a service by starting it, which can crash if Android refused it before.
      if (current && current.shownPercent !== null) {
        await notifee.stopForegroundService();
      }
    });
    current?.ended.open();
  },

  onSuspend: listener =>
    watchState(() => {
      if (isSuspended()) {
        listener();
      }
    }),

  async resumed() {
    while (isSuspended()) {
      const change = latch();
      const stopWatching = watchState(change.open);
      await change.opened;
      stopWatching();
    }
  },
};
