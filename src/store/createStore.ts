import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import createSagaMiddleware from 'redux-saga';
import type { Device } from '../utils/device/types';
import { asFailure } from '../utils/media/failure';
import { draftSlice } from './draft';
import { healthChanged, healthSlice } from './health';
import { historySlice } from './history';
import { messageSlice } from './message';
import { outputsSlice } from './outputs';
import { prefsSlice } from './prefs';
import { queueSlice } from './queue/queue';
import { queueSaga } from './queue/saga';
import { readingSaga } from './reading';
import { savingSlice } from './sending';
import { receiveShared, sharedSlice } from './shared';
import { releaseSaga } from './sources';
import { Entries, type Stored } from './storage/entries';
import { recover } from './storage/recovery';
import type { Services } from './types';

const reducer = combineSlices(
  historySlice,
  prefsSlice,
  draftSlice,
  sharedSlice,
  queueSlice,
  outputsSlice,
  savingSlice,
  healthSlice,
  messageSlice,
);

export function createStore(device: Device) {
  const entries = new Entries(device.storage, prefsSlice.getInitialState());

  async function read(): Promise<Stored | undefined> {
    try {
      const { state, ...damage } = await entries.read();
      store.dispatch(healthChanged(damage));
      return state;
    } catch {
      store.dispatch(healthChanged({ readFailed: true }));
    }
  }

  async function write(state: Stored): Promise<void> {
    const writeFailure = await entries.write(state).then(
      () => null,
      (error: unknown) => asFailure(error).code,
    );
    store.dispatch(healthChanged({ writeFailure }));
  }

  const persistence = {
    key: 'state',
    whitelist: ['history', 'prefs'],
    // Entries takes the state as it is, not as one text.
    serialize: false,
    deserialize: false,
    storage: {
      getItem: read,
      setItem: (_key: string, state: Stored) => write(state),
      removeItem: () => Promise.reject(new Error('The stored state is never purged.')),
    },
    // Otherwise a slow read counts as an empty one.
    timeout: 0,
  };

  // redux-persist writes on a timer, which Android pauses in the background, and never retries.
  const services: Services = {
    device,
    discardDamaged: () => entries.discardDamaged(),
    async flush(): Promise<void> {
      await persistor.flush();
      if (store.getState().health.writeFailure) {
        await write(store.getState());
      }
    },
  };

  const sagas = createSagaMiddleware();
  const store = configureStore({
    reducer: persistReducer(persistence, reducer),
    // The development checks walk the whole history at every progress step.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(sagas),
  });
  const persistor = persistStore(store, null, () => store.dispatch(recover()));
  [readingSaga, queueSaga, releaseSaga].forEach(saga => sagas.run(saga, services));
  device.picker.onShared(files => store.dispatch(receiveShared(files)));
  return store;
}
