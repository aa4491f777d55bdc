import type { Encoder } from '../ffmpeg/encoders';

/**
 * Builds the arguments around the address that the engine made for the input: `file:` and a path,
 * or on Android an `ffkitsaf:` address that is good for one use.
 */
export type Command = (inputUrl: string) => string[];

export interface Exit {
  /** 0 on success. Anything else is a failure or a cancel; the value differs by platform. */
  code: number;
  /** The last few kilobytes of the log. */
  log: string;
}

export interface Session {
  /** Settles once the program has exited. Rejects only if it could not be started. */
  exit: Promise<Exit>;
  /** May be called at any time, also before the program has started or after it has exited. */
  cancel(): void;
}

/** FFmpeg on one platform. `input` is a path, or on Android a `content://` address. */
export interface Engine {
  /** Runs ffprobe, and hands over its report line by line: a packet list can be very long. */
  probe(input: string, command: Command, onLine: (line: string) => void): Session;
  /** Runs ffmpeg, and reports how far into the output it is. */
  run(input: string, command: Command, onPosition: (outputMs: number) => void): Session;
}

/** All that the job steps need from a platform. */
export interface Workshop {
  engine: Engine;
  /** In the order to try them. */
  encoders: readonly Encoder[];
  /** Writes a small ASCII file, such as the colour table for HDR. */
  write(path: string, text: string): Promise<void>;
  /** Deletes a file, if it is there. */
  remove(path: string): Promise<void>;
  /** Calls back once a second until the returned function is called. */
  everySecond(tick: () => void): () => void;
}
