import { captureDate } from './captureDate';
import { isCutShort, lacksItsIndex } from './cutShort';
import { Failure } from '../failure';
import { finite, positive, type Fields } from './fields';
import { steadyRate } from './frameRate';
import { readPicture } from './readPicture';
import type { Report } from './report';
import {
  AAC_FRAME_SAMPLES,
  endMs,
  MAX_DURATION_MS,
  MAX_SIDE,
  type AudioTrack,
  type SourceMedia,
  type Track,
  type VideoTrack,
} from './facts';
import { chooseStreams } from './streams';

/** Only an MP4 that is not in fragments states each track's length, frames and bitrate. */
const statesItsFacts = (report: Report, stream: Fields) =>
  report.isMp4 && [stream.duration, stream.nb_frames, stream.bit_rate].every(positive);

function readTrack(report: Report, stream: Fields): Track & { frames: number } {
  const timeline = report.timeline(stream);
  const whole = report.depth === 'whole';
  const start = whole ? timeline.start : (finite(stream.start_time) ?? 0);
  const seconds = whole ? timeline.end - timeline.start : Number(stream.duration);
  return {
    index: Number(stream.index),
    startMs: Math.max(0, start - (finite(report.format.start_time) ?? 0)) * 1000,
    durationMs: Math.max(0, seconds * 1000),
    bitrateBps: whole ? (timeline.bytes * 8) / Math.max(seconds, 0.001) : Number(stream.bit_rate),
    frames: whole ? timeline.packets : Number(stream.nb_frames),
  };
}

function readVideo(report: Report, stream: Fields): VideoTrack {
  const { frames, ...track } = readTrack(report, stream);
  const { times, start, firstKeyframe = start, hidden } = report.timeline(stream);
  const picture = readPicture(stream);
  const rate = steadyRate({
    times,
    // An edit list leaves frames in the count that are not in the length.
    mean: hidden > 0 ? 0 : (frames * 1000) / track.durationMs,
    stated: positive(stream.r_frame_rate),
  });
  return {
    ...track,
    picture,
    // Some cameras store each field of an interlaced frame as a packet of its own.
    frameRate: picture.scan === 'interlaced' && rate > 45 ? rate / 2 : rate,
    leadInMs: Math.min(track.durationMs, Math.max(0, firstKeyframe - start) * 1000) || 0,
  };
}

function readLayout({ channel_layout: name, channels }: Fields): AudioTrack['layout'] {
  if (name?.startsWith('ambisonic')) {
    return 'ambisonic';
  }
  // FFmpeg guesses the speakers of up to eight channels that have no names.
  return (name ? /UNSD|UNK|USR/.test(name) : Number(channels) > 8) ? 'unknown' : 'speakers';
}

function readAudio(report: Report, stream: Fields): AudioTrack {
  const { frames, ...track } = readTrack(report, stream);
  const sampleRate = Number(stream.sample_rate);
  // The frames may outlast the track by the encoder's priming. Fewer of them mean a gap.
  const surplusMs = (frames * AAC_FRAME_SAMPLES * 1000) / sampleRate - endMs(track);
  return {
    ...track,
    channels: Math.ceil(Number(stream.channels)),
    layout: readLayout(stream),
    sampleRate,
    plainAac:
      report.isMp4 &&
      stream.codec_name === 'aac' &&
      stream.profile === 'LC' &&
      track.startMs < 10 &&
      surplusMs > -10 &&
      surplusMs < 75,
  };
}

function refuseByHeader(report: Report, video: Fields | undefined): asserts video is Fields {
  if (!video || report.encrypted || report.log.includes('DRM protected')) {
    throw new Failure(lacksItsIndex(report.log) ? 'INCOMPLETE' : 'UNREADABLE', report.log);
  }
  if (video.dv_profile === '5' || video.dv_bl_signal_compatibility_id === '0') {
    throw new Failure('DOLBY_VISION_5');
  }
  const { width, height } = readPicture(video);
  // A broadcast file's stated length is a guess from its last timestamp, which may have wrapped.
  const seconds = report.isBroadcast ? 0 : Number(video.duration ?? report.format.duration);
  const start = Math.max(0, finite(report.format.start_time) ?? 0);
  if (Math.max(width, height) > MAX_SIDE || (seconds - start) * 1000 > MAX_DURATION_MS) {
    throw new Failure('TOO_LARGE');
  }
  if (!(Math.min(width, height) >= 2)) {
    throw new Failure('UNREADABLE');
  }
}

/** The facts in a report, or null if only a whole read can give them. Throws what is refused. */
export function readSource(report: Report): SourceMedia | null {
  const streams = chooseStreams(report);
  refuseByHeader(report, streams.video);
  const cutShort = isCutShort(report, streams.video, streams.audio);
  if (report.depth === 'ends') {
    const stated = [streams.video, streams.audio].every(s => !s || statesItsFacts(report, s));
    if (cutShort || !stated || streams.soundUnreadable) {
      return null;
    }
  } else if (cutShort) {
    throw new Failure('INCOMPLETE', report.log);
  }

  const video = readVideo(report, streams.video);
  const audio = streams.audio ? readAudio(report, streams.audio) : null;
  const sizeBytes = Math.floor(positive(report.format.size) ?? 0);
  // HEIC and AVIF photos are MP4 files of one frame.
  const isPhoto = !audio && report.timeline(streams.video).times.every((t, _, all) => t === all[0]);
  if (!(sizeBytes >= 1) || isPhoto || !(video.durationMs >= 1)) {
    throw new Failure('UNREADABLE', report.log);
  }
  const durationMs = Math.max(endMs(video), audio ? endMs(audio) : 0);
  if (durationMs > MAX_DURATION_MS) {
    throw new Failure('TOO_LARGE');
  }
  return {
    sizeBytes,
    durationMs,
    capturedAt: captureDate(report.format, streams.video),
    video,
    audio,
    soundUnreadable: streams.soundUnreadable,
  };
}
