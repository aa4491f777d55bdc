import * as v from 'valibot';
import { VIDEO_CONTAINERS, type VideoContainer } from '../formats';
import { SpanSchema } from '../plan/span';
import type { Wish } from '../plan/wish';
import type { Facts } from '../source/facts';
import { unchanged } from './convert';
import { TrackChoice } from './settings';

export const TrimSchema = v.object({
  span: SpanSchema,
  container: v.picklist(VIDEO_CONTAINERS),
  track: TrackChoice,
});

export type TrimSettings = v.InferOutput<typeof TrimSchema>;

/** The source's own format where we write it. */
export const trimContainer = (facts: Facts): VideoContainer =>
  VIDEO_CONTAINERS.find(container => container === facts.container) ?? 'mp4';

/** The planner copies only if `facts` know of a keyframe at the start: see `withKeyframes`. */
export const trimWish = (facts: Facts, settings: TrimSettings): Wish =>
  unchanged(facts, { ...settings, copy: facts.container === settings.container });
