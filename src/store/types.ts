import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Device } from '../utils/device/types';
import type { Draft } from './draft';
import type { Stored } from './entries';
import type { Health } from './health';
import type { LiveJob } from './liveJob';

export interface RootState extends Stored {
  draft: Draft;
  liveJob: LiveJob;
  outputs: Record<string, number> | null;
  saving: string[];
  health: Health;
  message: string | null;
}

export interface Services {
  device: Device;
  /** Resolves once every change so far has been written, or `health.writeFailure` says why not. */
  flush(): Promise<void>;
}

export type Thunk<Result = void> = ThunkAction<Promise<Result>, RootState, Services, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
