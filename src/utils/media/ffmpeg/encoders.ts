export interface Target {
  bitrateBps: number;
  frameRate: number;
  durationMs: number;
}

export interface Encoder {
  name: string;
  /** Only a software encoder can be trusted to write every frame that it is given. */
  hardware: boolean;
  pixelFormat: 'nv12' | 'yuv420p';
  /** Arguments that go before the input. */
  decoding?: readonly string[];
  /** Write through the tee muxer, not straight to MP4. */
  viaTee?: boolean;
  options(target: Target): string[];
}

const twoSecondGroups = ({ frameRate }: Target) => ['-g', String(Math.ceil(frameRate * 2))];

const x264: Encoder = {
  name: 'libx264',
  hardware: false,
  pixelFormat: 'yuv420p',
  options({ bitrateBps, durationMs }) {
    // x264 can overshoot by its buffer and no more, so the buffer is a small share of the length.
    const bufferSeconds = Math.min(4, Math.max(0.35, (durationMs / 1000) * 0.07));
    return [
      // With a short look-ahead and one fixed B-frame, superfast comes close to veryfast's picture.
      ...['-preset', 'superfast', '-mbtree', '1', '-rc-lookahead', '10'],
      ...['-bf', '1', '-b_strategy', '0', '-weightp', '0'],
      ...['-maxrate', String(bitrateBps)],
      ...['-bufsize', String(Math.ceil(bitrateBps * bufferSeconds))],
    ];
  },
};

const openH264: Encoder = {
  name: 'libopenh264',
  hardware: false,
  pixelFormat: 'yuv420p',
  options: target => ['-rc_mode', 'bitrate', ...twoSecondGroups(target)],
};

const mediaCodec = (...mode: string[]): Encoder => ({
  name: 'h264_mediacodec',
  hardware: true,
  pixelFormat: 'nv12',
  // MP4 asks for a global header. To get one FFmpeg sends a dummy frame and flushes, after which
  // some encoders write nothing, or a black first second.
  viaTee: true,
  options: target => [...mode, '-bf', '0', ...twoSecondGroups(target)],
});

const videoToolbox = (...decoding: string[]): Encoder => ({
  name: 'h264_videotoolbox',
  hardware: true,
  pixelFormat: 'nv12',
  decoding,
  options: target => ['-profile:v', 'high', '-allow_sw', '1', ...twoSecondGroups(target)],
});

export const DESKTOP_ENCODERS = [x264, openH264];

/** Android 12 and later raise a low variable bitrate by themselves; some encoders lack CBR. */
export const ANDROID_ENCODERS = [mediaCodec('-bitrate_mode', 'cbr'), mediaCodec(), openH264];

export const IOS_ENCODERS = [videoToolbox('-hwaccel', 'videotoolbox'), videoToolbox(), openH264];
