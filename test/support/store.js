import { createStore } from '../../src/store/createStore';
import { pickVideo } from '../../src/store/draft';
import { selectJobs } from '../../src/store/history';
import { jobRequested } from '../../src/store/liveJob';
import { settingsFor } from '../../src/utils/media/tools/presets';
import { fakeDevice } from './fakeDevice';
import { until } from './wait';

export const REQUEST = { tool: 'compress', settings: settingsFor('balanced') };

/** Starts a real store on a fake device. */
export async function launch(device = fakeDevice()) {
  const store = createStore(device);
  const app = {
    device,
    disk: device.disk,
    dispatch: store.dispatch,
    subscribe: store.subscribe,
    state: store.getState,
    jobs: () => selectJobs(store.getState()),
    storedJobs: () =>
      Object.entries(device.disk.entries)
        .filter(([key]) => key.startsWith('job.'))
        .map(([, text]) => JSON.parse(text).value),
    async start(script) {
      device.script.push(script);
      await store.dispatch(pickVideo('files'));
      store.dispatch(jobRequested(REQUEST));
    },
    underWay: () => until(() => app.state().liveJob.fraction > 0),
    ending: () => until(() => app.state().liveJob.status !== 'running' && app.state().liveJob),
    async run(script) {
      await app.start(script);
      const { jobId } = await app.ending();
      return app.state().history[jobId] ?? app.jobs()[0];
    },
    relaunch: () => launch(fakeDevice(device.disk)),
  };
  await until(() => app.state().health.launched);
  return app;
}

export function gate() {
  let open;
  const passed = new Promise(resolve => (open = resolve));
  return { open, passed };
}
