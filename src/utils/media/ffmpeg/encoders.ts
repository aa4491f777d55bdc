/** Each encoder's settings and quirks. `-encoders` lists what was compiled in, not what works. */
import type { VideoCodec } from '../formats';
import { isStill, isUneven } from '../plan/bits';
import type { VideoPlan } from '../plan/plan';
import { isPlain, pixels, type VideoTrack } from '../source/facts';
import { groups } from './keyframes';
import { x264 } from './x264';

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
  /** Whether to put a keyframe wherever the source has one. */
  keepsKeyframes?(encoding: Encoding): boolean;
  options(encoding: Encoding): string[];
}

export const FULL_HD_PIXELS = 1920 * 1088;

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
