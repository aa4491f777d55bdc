import { Failure } from '../../src/utils/media/failure';
import { sourceOf } from './sources';

const turn = () => new Promise(resolve => setImmediate(resolve));

/** What outlives a launch. */
export const newDisk = () => ({
  entries: {},
  outputs: {},
  thumbnails: new Set(),
  partials: new Set(),
});

/**
 * A device whose engine follows a script: progress ticks, then a size, a failure's code, or `hang`
 * until it is aborted. After an abort it exits only when `exit` resolves.
 */
export function fakeDevice(disk = newDisk()) {
  const suspendListeners = new Set();
  let picks = 0;
  const device = {
    disk,
    script: [],
    exit: Promise.resolve(),
    resumption: Promise.resolve(),
    suspend: () => suspendListeners.forEach(listener => listener()),

    picker: {
      origins: ['files'],
      pick: jest.fn(async () => ({
        uri: `uri-${++picks}`,
        previewUrl: 'preview',
        name: 'Holiday.MOV',
      })),
      release: jest.fn(async () => {}),
    },
    media: {
      inspect: jest.fn(async () => sourceOf()),
      poster: async () => 'poster',
      encode: jest.fn(async ({ jobId, outputName }, onProgress, signal) => {
        const {
          ticks = [0, 0.5, 1],
          sizeBytes = 40_000_000,
          failure,
          hang,
        } = device.script.shift() ?? {};
        disk.partials.add(jobId);
        for (const fraction of ticks) {
          await turn();
          onProgress(fraction);
        }
        while (hang && !signal.aborted) {
          await turn();
        }
        await device.exit;
        disk.partials.delete(jobId);
        if (signal.aborted || failure) {
          throw new Failure(signal.aborted ? 'CANCELLED' : failure);
        }
        disk.outputs[outputName] = sizeBytes;
        disk.thumbnails.add(jobId);
        return { sizeBytes };
      }),
    },
    files: {
      listOutputs: async () => ({ ...disk.outputs }),
      removeOutput: jest.fn(async name => delete disk.outputs[name]),
      removeThumbnail: async jobId => disk.thumbnails.delete(jobId),
      freeBytes: jest.fn(async () => 1e12),
      prepare: async () => disk.partials.clear(),
    },
    storage: {
      readAll: jest.fn(async () => ({ ...disk.entries })),
      write: jest.fn(async (key, text) => {
        await turn();
        disk.entries[key] = text;
      }),
      remove: jest.fn(async keys => keys.forEach(key => delete disk.entries[key])),
    },
    gallery: { save: jest.fn(async () => turn().then(() => 'saved')) },
    presence: {
      begin: jest.fn(),
      progress: jest.fn(),
      end: jest.fn(async () => {}),
      onSuspend(listener) {
        suspendListeners.add(listener);
        return () => suspendListeners.delete(listener);
      },
      resumed: () => device.resumption,
    },
  };
  return device;
}
