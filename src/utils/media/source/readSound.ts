import type { AudioTrack, Track } from './facts';
import { flagged, word, type Fields } from './fields';
import { packetCount, readTrack } from './readTrack';
import type { Report } from './report';

/** A packet holds a multiple of this many samples. */
const GRAINS: Partial<Record<string, number>> = { aac: 1024, mp3: 576, opus: 120 };
/** LC and both kinds of HE. A build of FFmpeg that is optimised for size prints their numbers. */
const PLAYABLE_AAC = ['LC', '1', 'HE-AAC', '4', 'HE-AACv2', '28'];
/** A sound that starts this late still seems in step. */
const ON_TIME_MS = 30;
/** The packets may outlast the track by the encoder's priming and padding. */
const SPARE_PACKETS = 4;

function readLayout({ channel_layout: name, channels }: Fields): AudioTrack['layout'] {
  if (name?.startsWith('ambisonic')) {
    return 'ambisonic';
  }
  // FFmpeg guesses the speakers of up to eight channels that have no names.
  return (name ? /UNSD|UNK|USR/.test(name) : Number(channels) > 8) ? 'unknown' : 'speakers';
}

/** Many players count samples and ignore timestamps, so the samples have to add up to the length. */
function isGapless(report: Report, stream: Fields, track: Track): boolean {
  const { times } = report.timeline(stream);
  const steps = times.map((time, i) => time - (times[i - 1] ?? time)).sort((a, b) => a - b);
  const rate = Number(stream.sample_rate);
  const grain = GRAINS[track.codec] ?? NaN;
  const grains = Math.round(((steps[Math.floor(steps.length / 2)] ?? 0) * rate) / grain);
  const packetMs = (grains * grain * 1000) / rate;
  const surplusMs = (packetCount(report, stream) ?? NaN) * packetMs - track.durationMs;
  return surplusMs > -ON_TIME_MS && surplusMs < SPARE_PACKETS * packetMs;
}

export function readSound(report: Report, stream: Fields): AudioTrack {
  const track = readTrack(report, stream);
  const language = word(stream['tag:language']);
  return {
    ...track,
    number: report.streams.filter(each => each.codec_type === 'audio').indexOf(stream) + 1,
    language: language === 'und' ? '' : language,
    isDefault: flagged(stream, 'default'),
    channels: Math.ceil(Number(stream.channels)),
    layout: readLayout(stream),
    sampleRate: Number(stream.sample_rate),
    plain:
      (track.codec !== 'aac' || PLAYABLE_AAC.includes(stream.profile ?? '')) &&
      track.startMs < ON_TIME_MS &&
      isGapless(report, stream, track),
  };
}
