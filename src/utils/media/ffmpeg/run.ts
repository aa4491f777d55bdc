import type { Stretch } from '../plan/cut';
import type { Plan } from '../plan/plan';
import type { Route } from './routes';

/** All that one run of FFmpeg is built from. */
export interface Run {
  plan: Plan;
  route: Route;
  /** The part of the source that this route takes. */
  stretch: Stretch;
  seekMs: number;
  /** By when the sound has begun, and when it ends, in the source's time. */
  sound: { byMs: number; endMs: number };
  /** The source's times at which the judge will look. */
  momentsMs: readonly number[];
  /** The source's keyframes that are known, from which those moments are reached. */
  keyframesMs: number[];
  /** An earlier attempt missed the size. */
  missed: boolean;
  /** Of two. The first writes only its statistics. */
  pass: 1 | 2 | null;
  outputPath: string;
  tablePath: string;
  statisticsPath: string;
}

/** The files that a first pass leaves. */
export const statisticsFiles = (path: string): string[] =>
  ['', '.temp', '.mbtree', '.mbtree.temp'].map(ending => `${path}-0.log${ending}`);
