import { largestAcceptedBytes } from '../plan/estimate';
import { finite, type Fields } from '../source/fields';
import { planDurationMs, type Plan } from '../plan/plan';
import type { Report } from '../source/report';
import { AAC_FRAME_SAMPLES } from '../source/facts';

export type Verdict = 'good' | 'malformed' | 'short' | 'too-big';

const trackEndMs = (stream: Fields) =>
  ((finite(stream.start_time) ?? 0) + (finite(stream.duration) ?? 0)) * 1000;

/** Holds a probe of the output against the plan. An encoder's exit code proves nothing. */
export function judgeOutput(plan: Plan, output: Report): Verdict {
  const [video, audio, ...extra] = output.streams;
  if (
    video?.codec_name !== 'h264' ||
    video.pix_fmt !== 'yuv420p' ||
    Number(video.width) !== plan.video.width ||
    Number(video.height) !== plan.video.height ||
    audio?.codec_name !== (plan.audio ? 'aac' : undefined) ||
    extra.length > 0
  ) {
    return 'malformed';
  }

  const frameMs = 1000 / plan.video.frameRate;
  const durationMs = planDurationMs(plan);
  const slackMs = Math.min(1000, Math.max(150, durationMs * 0.01)) + 2 * frameMs;
  const { firstKeyframe, times } = output.timeline(video);
  const startsOnKeyframe = firstKeyframe !== undefined && firstKeyframe === times[0];
  // Counted by sample, since squeezed timestamps can hide sound that is too long.
  const soundMs = audio
    ? (Number(audio.nb_frames) * AAC_FRAME_SAMPLES * 1000) / Number(audio.sample_rate)
    : 0;
  const primingMs = (2 * AAC_FRAME_SAMPLES * 1000) / (plan.audio?.sampleRate ?? Infinity);
  const longestMs = Math.max(soundMs - primingMs, ...output.streams.map(trackEndMs));
  if (!startsOnKeyframe || firstKeyframe * 1000 > slackMs || longestMs > durationMs + slackMs) {
    return 'malformed';
  }

  // Counting frames also catches an encoder that skipped some in the middle.
  const pictureMs = Math.min(trackEndMs(video), (finite(video.nb_frames) ?? 0) * frameMs);
  if (
    pictureMs < plan.video.durationMs - slackMs ||
    (plan.audio && audio && trackEndMs(audio) < plan.audio.endMs - plan.audio.startMs - slackMs)
  ) {
    return 'short';
  }
  return Number(output.format.size) <= largestAcceptedBytes(plan) ? 'good' : 'too-big';
}
