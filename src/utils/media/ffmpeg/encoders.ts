/** Each encoder's settings and quirks. `-encoders` lists what was compiled in, not what works. */
import type { VideoCodec } from '../formats';
import { isStill, isUneven, outputRate, STILL_GROUP_SECONDS } from '../plan/bits';
import type { VideoPlan } from '../plan/plan';
import { isPlain, pixels, type VideoTrack } from '../source/facts';

export interface Encoding extends Pick<VideoPlan, 'from' | 'to'> {
  lengthMs: number;
  /** The size is a hard limit. */
  limited: boolean;
  /** An earlier attempt missed the size. */
  missed: boolean;
}

export interface Encoder {
  name: string;
  codec: VideoCodec;
  /** Only a software encoder can be trusted to write every frame that it is given. */
  hardware: boolean;
  pixelFormat: 'nv12' | 'yuv420p';
  /** Write MP4 through the tee muxer, not straight. */
  viaTee?: boolean;
  /** Where it is false, the encoder is passed over. */
  suits?(encoding: Encoding): boolean;
  /** Arguments before the input that decode in hardware, if this source should be. */
  decoder?(video: VideoTrack): string[] | null;
  twoPasses?(encoding: Encoding): boolean;
  options(encoding: Encoding): string[];
}

const FULL_HD_PIXELS = 1920 * 1088;

/** A keyframe every so many seconds. A still picture's are rare, since each one smears its text anew. */
function groups({ from, to }: Encoding, secondsApart: number): string[] {
  const apart = isStill(from) ? STILL_GROUP_SECONDS : secondsApart;
  return ['-g', String(Math.max(30, Math.ceil(outputRate(from, to) * apart)))];
}

/** Below this many bits for each pixel of each frame, a quick search shows in the picture. */
const SCARCE_BITS = 0.08;

export const isScarce = ({ from, to }: Pick<Encoding, 'from' | 'to'>): boolean =>
  to.bitrateBps < SCARCE_BITS * pixels(to) * outputRate(from, to);

function x264Effort(encoding: Encoding): string[] {
  const { from, to } = encoding;
  if (isScarce(encoding) || isUneven(from)) {
    return [
      // Where decoding is most of the work, a thorough search costs little.
      ...['-preset', pixels(to) * 5 < pixels(from.picture) ? 'faster' : 'veryfast'],
      // A search that follows the slope gets lost in scrolling text, where each line is like the next.
      ...(isUneven(from) ? ['-me_method', 'umh', '-me_range', '48'] : []),
    ];
  }
  // With a short look-ahead, finer blocks and fixed B-frames, superfast comes close to veryfast's
  // picture in half its time. Keeping faint detail, which there are bits for, closes the gap.
  return [
    ...['-preset', 'superfast', '-mbtree', '1', '-rc-lookahead', '10'],
    ...['-partitions', 'p8x8,b8x8,i8x8,i4x4', '-bf', '1', '-b_strategy', '0', '-weightp', '0'],
    ...['-aq-mode', '2', '-x264-params', 'dct-decimate=0:deadzone-inter=16:deadzone-intra=9'],
  ];
}

const x264: Encoder = {
  name: 'libx264',
  codec: 'h264',
  hardware: false,
  pixelFormat: 'yuv420p',
  // One pass spends evenly, and takes some seconds to find its rate.
  twoPasses: ({ from, lengthMs, limited, missed }) =>
    missed || isUneven(from) || (limited && lengthMs < 15_000),
  options: encoding => [
    ...x264Effort(encoding),
    ...groups(encoding, 10),
    // Left alone it goes on to 69, where a picture is flat grey. But a cap makes it miss a small size.
    ...(encoding.limited || encoding.missed ? [] : ['-qmax', '51']),
    // With B-frames, an MP4 that ends in a pause states too short a length.
    ...(encoding.from.hasPauses ? ['-bf', '0'] : []),
  ],
};

const openH264: Encoder = {
  name: 'libopenh264',
  codec: 'h264',
  hardware: false,
  pixelFormat: 'yuv420p',
  options: encoding => [
    ...['-rc_mode', 'bitrate', '-profile:v', 'high', ...groups(encoding, 10)],
    // It gives a keyframe the bits of a few frames, which leaves a page unreadable.
    ...(isStill(encoding.from) && !encoding.limited ? ['-qmin', '12', '-qmax', '32'] : []),
  ],
};

const vp9: Encoder = {
  name: 'libvpx-vp9',
  codec: 'vp9',
  hardware: false,
  pixelFormat: 'yuv420p',
  options: encoding => [
    ...['-deadline', 'realtime', '-cpu-used', '7', '-row-mt', '1', '-tile-columns', '2'],
    ...groups(encoding, 5),
    ...['-qmax', isUneven(encoding.from) ? '32' : '52'],
  ],
};

const mpeg4: Encoder = {
  name: 'mpeg4',
  codec: 'mpeg4',
  hardware: false,
  pixelFormat: 'yuv420p',
  // The tag that old televisions and car radios know.
  options: encoding => ['-tag:v', 'XVID', ...groups(encoding, 5), '-qmax', '16'],
};

/** Up to 1080p software keeps up, and is surer. Ten bits are untried. */
const mediaCodecDecoder = ({ codec, picture }: VideoTrack) =>
  ['h264', 'hevc'].includes(codec) && isPlain(picture) && pixels(picture) > FULL_HD_PIXELS
    ? ['-c:v', `${codec}_mediacodec`]
    : null;

/** Android 12 and later raise a variable bitrate to about this, for pictures from 320 × 240 to 1080p. */
const ANDROID_FLOOR_BPS_PER_PIXEL = 3.2;

const clearsAndroidFloor = ({ to }: Encoding) =>
  pixels(to) <= 320 * 240 ||
  pixels(to) > FULL_HD_PIXELS ||
  to.bitrateBps >= pixels(to) * ANDROID_FLOOR_BPS_PER_PIXEL;

const mediaCodec = (codec: VideoCodec, mode: 'vbr' | 'cbr', suits?: Encoder['suits']): Encoder => ({
  name: `${codec}_mediacodec`,
  codec,
  hardware: true,
  pixelFormat: 'nv12',
  // MP4 asks for a global header. To get one FFmpeg sends a dummy frame and flushes, after which
  // some encoders write nothing, or a black first second.
  viaTee: true,
  suits,
  decoder: mediaCodecDecoder,
  options: encoding => ['-bitrate_mode', mode, '-bf', '0', ...groups(encoding, 2)],
});

const videoToolbox: Encoder = {
  name: 'h264_videotoolbox',
  codec: 'h264',
  hardware: true,
  pixelFormat: 'nv12',
  decoder: () => ['-hwaccel', 'videotoolbox'],
  options: encoding => ['-profile:v', 'high', '-allow_sw', '1', ...groups(encoding, 2)],
};

const SOFTWARE = [openH264, vp9, mpeg4];

export const DESKTOP_ENCODERS = [x264, ...SOFTWARE];

/** A variable bitrate gives the better picture. Some encoders lack the constant one. */
export const ANDROID_ENCODERS = [
  mediaCodec('h264', 'vbr', clearsAndroidFloor),
  mediaCodec('h264', 'cbr'),
  mediaCodec('h264', 'vbr', encoding => !clearsAndroidFloor(encoding)),
  mediaCodec('vp9', 'vbr'),
  ...SOFTWARE,
];

export const IOS_ENCODERS = [videoToolbox, ...SOFTWARE];
