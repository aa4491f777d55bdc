import * as v from 'valibot';
import { SpanSchema } from '../plan/span';
import { whole } from '../source/facts';

/** A sound track's `number`. Null takes what a player would play. */
export const TrackChoice = v.nullable(whole(1, 999));

/** Null takes all of the video. */
export const SpanChoice = v.nullable(SpanSchema);
