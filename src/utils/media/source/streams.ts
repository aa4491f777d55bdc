import { positive, type Fields } from './fields';
import type { Report } from './report';

const NOT_FOOTAGE = ['attached_pic', 'timed_thumbnails', 'still_image'];

const flagged = (stream: Fields, flag: string) => stream[`disposition:${flag}`] === '1';

const preferDefault = (streams: Fields[]) =>
  streams.find(stream => flagged(stream, 'default')) ?? streams[0];

/** A track can be declared and hold nothing, which only a whole read can show. */
const streamsOf = (report: Report, type: string) =>
  report.streams.filter(
    stream =>
      stream.codec_type === type &&
      (report.depth === 'ends' || report.timeline(stream).times.length > 0),
  );

/** ffprobe knows a pixel or sample format only if it has a decoder for the stream. */
export function chooseStreams(report: Report) {
  const sounds = streamsOf(report, 'audio');
  const audio = preferDefault(
    sounds.filter(s => s.sample_fmt && positive(s.channels) && positive(s.sample_rate)),
  );
  const video = preferDefault(
    streamsOf(report, 'video').filter(
      s =>
        s.pix_fmt &&
        positive(s.width) &&
        positive(s.height) &&
        !NOT_FOOTAGE.some(flag => flagged(s, flag)),
    ),
  );
  return { video, audio, soundUnreadable: !audio && sounds.length > 0 };
}
