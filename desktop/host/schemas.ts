/** All that a browser may send. No text in it can name a path outside our folders, or a filter. */
import * as v from 'valibot';
import type { Plan } from '../../src/utils/media/plan/plan';
import { MAX_DURATION_MS, MAX_SIDE } from '../../src/utils/media/source/facts';

const between = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const whole = (min: number, max: number) => v.pipe(between(min, max), v.integer());

const side = whole(2, MAX_SIDE);
const index = whole(0, 999);
const ms = between(0, MAX_DURATION_MS);
const count = whole(0, Number.MAX_SAFE_INTEGER);

const plan: v.GenericSchema<Plan> = v.object({
  video: v.object({
    index,
    from: v.object({
      width: side,
      height: side,
      orientation: v.object({ transposed: v.boolean(), flipX: v.boolean(), flipY: v.boolean() }),
      scan: v.picklist(['progressive', 'interlaced', 'per-frame']),
      colour: v.picklist(['tagged', 'untagged-hd', 'untagged-sd', 'rgb']),
      hdr: v.nullable(
        v.object({
          curve: v.picklist(['hlg', 'pq']),
          gamut: v.picklist(['bt2020', 'p3', 'bt709']),
        }),
      ),
    }),
    width: side,
    height: side,
    frameRate: between(0, 60),
    dropsFrames: v.boolean(),
    bitrateBps: count,
    durationMs: ms,
    endMs: ms,
    leadInMs: ms,
  }),
  audio: v.nullable(
    v.object({
      index,
      copy: v.boolean(),
      bitrateBps: count,
      channels: whole(1, 2),
      mixDown: v.boolean(),
      sampleRate: count,
      startMs: ms,
      endMs: ms,
    }),
  ),
  capturedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  sourceBytes: count,
});

export const Id = v.pipe(v.string(), v.uuid());
export const Offset = v.pipe(v.string(), v.transform(Number), count);
export const OutputName = v.pipe(v.string(), v.regex(/^[^./\\\0][^/\\\0]*\.mp4$/));
export const StoreKey = v.pipe(v.string(), v.regex(/^[a-z\d][a-z\d.-]{0,99}$/i));
export const JobOrder = v.object({ outputName: OutputName, plan });
