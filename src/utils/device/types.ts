import type { Plan } from '../media/plan/plan';
import type { SourceMedia } from '../media/source/facts';

export type PickOrigin = 'photos' | 'files';

export interface PickedVideo {
  /** What the engine reads: a path, a `content://` address or the desktop host's reference. */
  uri: string;
  /** What the player reads. */
  previewUrl: string;
  name: string;
}

export interface Picker {
  /** Where this platform can pick from, the usual place first. */
  origins: readonly PickOrigin[];
  /** Resolves with null when the user backs out. `onChosen` marks the start of any slow copy. */
  pick(origin: PickOrigin, onChosen: () => void): Promise<PickedVideo | null>;
  /** Removes the copy and the poster that picking caused, if any. Never touches the original. */
  release(video: PickedVideo): Promise<void>;
}

export interface Order {
  jobId: string;
  video: PickedVideo;
  plan: Plan;
  outputName: string;
}

export interface Media {
  inspect(video: PickedVideo): Promise<SourceMedia>;
  /** Resolves with the address of a still of the picked video. */
  poster(video: PickedVideo, source: SourceMedia): Promise<string>;
  /**
   * Puts a checked output under its name, never over another file, and a thumbnail under the job's
   * id. On failure or abort it rejects only after FFmpeg has exited and its files are gone.
   */
  encode(
    order: Order,
    onProgress: (fraction: number) => void,
    signal: AbortSignal,
  ): Promise<{ sizeBytes: number }>;
}

/** Outputs go by name and thumbnails by job id, since iOS moves the app's folder at each update. */
export interface Files {
  /** The size in bytes of each output, by name. */
  listOutputs(): Promise<Record<string, number>>;
  outputUrl(name: string): string;
  thumbnailUrl(jobId: string): string;
  /** Both succeed when the file is gone already. */
  removeOutput(name: string): Promise<void>;
  removeThumbnail(jobId: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** At launch: makes the folders, and removes the partial files and copies of an earlier run. */
  prepare(): Promise<void>;
}

/** Small texts by key. A key holds only letters, digits, `-` and `.`. Each call rejects on failure. */
export interface Storage {
  readAll(): Promise<Record<string, string>>;
  write(key: string, text: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface Gallery {
  /** `saved` means that exactly one copy was added; a rejection means that none was. */
  save(outputName: string, album: string): Promise<'saved' | 'denied'>;
  openSettings(): Promise<void>;
}

/** Keeps a job alive and the screen awake. None of it rejects: a job never depends on a notice. */
export interface Presence {
  begin(sourceName: string): void;
  /** Called at most once for each whole percent. */
  progress(percent: number): void;
  /** Shows `report` as a notification if the app is in the background. */
  end(report: { title: string; body: string } | null): Promise<void>;
  /** Calls back when the system is about to end the encoder, as iOS does in the background. */
  onSuspend(listener: () => void): () => void;
  /** Resolves once encoding is possible again: at once if it is now. */
  resumed(): Promise<void>;
}

export interface Device {
  picker: Picker;
  media: Media;
  files: Files;
  storage: Storage;
  gallery: Gallery;
  /** Opens the system's share sheet. Closing the sheet is not a failure. */
  share(outputName: string): Promise<void>;
  presence: Presence;
}
