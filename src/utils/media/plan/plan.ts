import * as v from 'valibot';
import { AUDIO_CODECS, CONTAINERS, VIDEO_CODECS } from '../formats';
import { Amount, AudioTrackSchema, file, Side, VideoTrackSchema, whole } from '../source/facts';
import { lengthMs, SpanSchema } from './span';

const VideoPlanSchema = v.strictObject({
  from: VideoTrackSchema,
  /** Always there, so that a copy has something to fall back on. */
  to: v.strictObject({
    codec: v.picklist(VIDEO_CODECS),
    width: Side,
    height: Side,
    /** Under the source's, frames are dropped. Otherwise each keeps its own time. */
    frameRate: Amount,
    bitrateBps: Amount,
  }),
  mayCopy: v.boolean(),
  /** What moved the bitrate from the one wished for: the picture's need, or the 90 % limit. */
  raisedFor: v.nullable(v.picklist(['picture', 'tenth'])),
});

const AudioPlanSchema = v.strictObject({
  /** Several are mixed. */
  from: v.tupleWithRest([AudioTrackSchema], AudioTrackSchema),
  to: v.strictObject({
    codec: v.picklist(AUDIO_CODECS),
    bitrateBps: Amount,
    channels: whole(1, 2),
    sampleRate: Amount,
  }),
  mayCopy: v.boolean(),
});

/** What comes out of a job, as plain data. The estimate, the routes and the judge all read it. */
export const PlanSchema = v.strictObject({
  container: v.picklist(CONTAINERS),
  source: v.strictObject(file),
  /** Null takes all of the source. */
  span: v.nullable(SpanSchema),
  video: v.nullable(VideoPlanSchema),
  audio: v.nullable(AudioPlanSchema),
  limitBytes: v.nullable(Amount),
});

export type Plan = v.InferOutput<typeof PlanSchema>;
export type VideoPlan = v.InferOutput<typeof VideoPlanSchema>;
export type AudioPlan = v.InferOutput<typeof AudioPlanSchema>;
export type VideoTarget = VideoPlan['to'];
export type AudioTarget = AudioPlan['to'];

export const dropsFrames = ({ from, to }: VideoPlan): boolean => to.frameRate < from.frameRate;

/** Where tracks end in the output. An MP3 is as long as its video. */
function lastsMs({ span, source, video }: Plan, tracks: readonly Timed[]): number {
  const endMs = video
    ? Math.max(...tracks.map(track => track.startMs + track.durationMs))
    : source.durationMs;
  return span ? Math.max(0, lengthMs({ ...span, endMs: Math.min(span.endMs, endMs) })) : endMs;
}

interface Timed {
  startMs: number;
  durationMs: number;
}

export const pictureMs = (plan: Plan): number =>
  plan.video ? lastsMs(plan, [plan.video.from]) : 0;
export const soundMs = (plan: Plan): number => (plan.audio ? lastsMs(plan, plan.audio.from) : 0);
export const planDurationMs = (plan: Plan): number => Math.max(pictureMs(plan), soundMs(plan));
