import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PickedVideo } from '../../utils/device/types';
import type { FailureCode } from '../../utils/media/failure';
import type { Progress } from '../../utils/media/job/task';
import type { Facts } from '../../utils/media/source/facts';
import type { Tool, ToolRequest } from '../../utils/media/tools/catalogue';
import { videoRead, type Refusal } from '../draft';
import { jobsRecorded } from '../history';
import type { Job } from '../storage/format';

/** One video to work on. It carries its own source, and its job has its id. */
export interface Order {
  id: string;
  video: PickedVideo;
  /** Null until it has been read. */
  source: Facts | null;
  request: ToolRequest;
  status: Job['status'];
  /** Why it failed, or why its source could not be read. */
  code: FailureCode | null;
  /** How long its encoding took, once it is done. */
  tookMs: number;
}

/** How the order at hand is doing. An `attempt` above 1 means that it is trying again. */
export interface Live extends Progress {
  orderId: string;
  /** When progress last began from zero, and the time from then to its last step. */
  passStartedAt: number;
  passMs: number;
  /** The system stopped the encoder, and this video began again. */
  restarted: boolean;
  skipping: boolean;
}

/** The orders of one start. It outlasts them, for Result and Summary, until it is dismissed. */
export interface Queue {
  status: 'running' | 'ended';
  tool: Tool;
  /** More than one file was chosen, so it ends in a summary. */
  several: boolean;
  orders: Order[];
  /** The files that were left out. They have no job. */
  refusals: Refusal[];
  /** New with each Retry too. */
  startedAt: number;
  stopping: boolean;
  live: Live | null;
}

export const isRunning = (queue: Queue | null): queue is Queue & { status: 'running' } =>
  queue?.status === 'running';

export const isPending = ({ status }: Order): boolean =>
  status === 'queued' || status === 'running';

type Start = Pick<Queue, 'tool' | 'several' | 'orders' | 'refusals' | 'startedAt'>;

export const queueSlice = createSlice({
  name: 'queue',
  initialState: null as Queue | null,
  reducers: {
    queueStarted: (_, { payload }: PayloadAction<Start>): Queue => ({
      ...payload,
      status: 'running',
      stopping: false,
      live: null,
    }),
    orderBegan(queue, { payload }: PayloadAction<{ id: string; at: number }>) {
      const order = queue?.orders.find(({ id }) => id === payload.id);
      if (queue && order) {
        order.status = 'running';
        queue.live = {
          orderId: order.id,
          fraction: 0,
          attempt: 1,
          passStartedAt: payload.at,
          passMs: 0,
          restarted: false,
          skipping: false,
        };
      }
    },
    orderProgressed(queue, { payload }: PayloadAction<Progress & { at: number }>) {
      const live = queue?.live;
      if (live) {
        const { fraction, attempt, at } = payload;
        if (fraction === 0 || attempt !== live.attempt) {
          live.passStartedAt = at;
        }
        Object.assign(live, { fraction, attempt, passMs: at - live.passStartedAt });
      }
    },
    orderRestarted(queue) {
      if (queue?.live) {
        Object.assign(queue.live, { restarted: true, fraction: 0, attempt: 1, passMs: 0 });
      }
    },
    /** Its video proved unusable only after the start, and is left out as the others were before. */
    orderRefused(queue, { payload }: PayloadAction<{ id: string } & Refusal>) {
      if (queue) {
        queue.orders = queue.orders.filter(order => order.id !== payload.id);
        queue.refusals.push({ name: payload.name, code: payload.code });
      }
    },
    /** Takes the order's id, so that a tap that comes as it ends does not skip the next. */
    skipRequested(queue, { payload: id }: PayloadAction<string>) {
      if (queue?.live && queue.live.orderId === id) {
        queue.live.skipping = true;
      }
    },
    /** Cancel for one video, and Stop all for several. */
    stopRequested(queue) {
      if (isRunning(queue)) {
        queue.stopping = true;
      }
    },
    queueEnded: (queue): Queue | null => queue && { ...queue, status: 'ended', live: null },
    /** For when the user is back on the tabs: lets go of a queue that has ended, and of its sources. */
    dismissQueue: queue => (isRunning(queue) ? queue : null),
  },
  extraReducers: builder =>
    builder
      .addCase(videoRead, (queue, { payload }) => {
        for (const order of queue?.orders ?? []) {
          if (order.video.uri === payload.uri && isPending(order) && !order.source) {
            order.source = 'source' in payload ? payload.source : null;
            order.code = 'code' in payload ? payload.code : null;
          }
        }
      })
      .addCase(jobsRecorded, (queue, { payload }) => {
        const jobs = new Map(payload.map(job => [job.id, job]));
        for (const order of queue?.orders ?? []) {
          const job = jobs.get(order.id);
          if (job) {
            order.status = job.status;
            order.code = job.status === 'failed' ? job.errorCode : order.code;
            order.tookMs = job.status === 'done' ? (queue?.live?.passMs ?? 0) : 0;
          }
        }
      }),
});

export const {
  queueStarted,
  orderBegan,
  orderProgressed,
  orderRestarted,
  orderRefused,
  skipRequested,
  stopRequested,
  queueEnded,
  dismissQueue,
} = queueSlice.actions;
