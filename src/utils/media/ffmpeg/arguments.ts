import type { Encoder } from './encoders';
import { escapeOnce } from './escape';
import { ownRotation, pictureFilters, shrinkFactor } from './filters';
import { inputArguments } from './input';
import type { Plan, VideoPlan } from '../plan/plan';
import { shortSide } from '../source/facts';
import { soundArguments } from './sound';

export interface Attempt {
  encoder: Encoder;
  bitrateBps: number;
  outputPath: string;
  tablePath: string;
}

/** x264 counts in whole kbps. */
const MIN_BITRATE_BPS = 2000;

/** Smoothing frames that no other frame builds on is wasted when they are shrunk anyway. */
const decoding = (video: VideoPlan, encoder: Encoder) => [
  ...(encoder.decoding ?? []),
  ...(shrinkFactor(video) >= 1.4 ? ['-skip_loop_filter:v', 'noref'] : []),
  ...ownRotation(video.from),
];

/** Handing a small picture out to many threads costs more than it saves. */
const filterThreads = (video: VideoPlan) =>
  shortSide(video) <= 720 ? ['-filter_threads', '2'] : [];

function picture(video: VideoPlan, attempt: Attempt): string[] {
  const { encoder } = attempt;
  const bitrateBps = Math.max(MIN_BITRATE_BPS, Math.round(attempt.bitrateBps));
  const filters = [
    ...(video.dropsFrames ? [`fps=${video.frameRate}`] : []),
    ...pictureFilters(video, encoder.pixelFormat, attempt.tablePath),
  ];
  return [
    ...['-map', `0:${video.index}`, '-vf', filters.join(',')],
    // Repeats frames after the filters, to fill a variable rate's pauses and a late start.
    ...['-fps_mode', 'cfr', '-r', String(video.frameRate)],
    ...['-c:v', encoder.name, '-b:v', String(bitrateBps)],
    ...encoder.options({ bitrateBps, frameRate: video.frameRate, durationMs: video.endMs }),
  ];
}

const metadata = ({ capturedAt }: Plan) => [
  ...['-map_metadata', '-1', '-map_chapters', '-1'],
  ...(capturedAt ? ['-metadata', `creation_time=${capturedAt}`] : []),
];

/** Healthy files have a few frames that fail to decode. More would show as a frozen picture. */
function damageLimit({ durationMs, leadInMs }: VideoPlan): string[] {
  const share = Math.min(0.9, 0.01 + (500 + leadInMs) / durationMs);
  return ['-max_error_rate', share.toFixed(3)];
}

const output = ({ encoder, outputPath }: Attempt) =>
  encoder.viaTee
    ? [
        ...['-flags:a', '+global_header', '-f', 'tee'],
        `[f=mp4:movflags=+faststart]${escapeOnce(`file:${outputPath}`)}`,
      ]
    : ['-movflags', '+faststart', '-f', 'mp4', `file:${outputPath}`];

export const encodeArguments = (plan: Plan, attempt: Attempt, inputUrl: string): string[] => [
  ...['-nostdin', '-y'],
  ...damageLimit(plan.video),
  ...filterThreads(plan.video),
  ...decoding(plan.video, attempt.encoder),
  ...inputArguments(inputUrl),
  ...picture(plan.video, attempt),
  ...(plan.audio ? soundArguments(plan.audio) : []),
  ...metadata(plan),
  ...output(attempt),
];
