// The phone's codecs, played by software.

const HARDWARE_ONLY = ['-bitrate_mode', '-allow_sw', '-hwaccel'];
const X264 = ['libx264', '-preset', 'ultrafast'];
const ENCODERS = {
  h264_mediacodec: X264,
  h264_videotoolbox: X264,
  vp9_mediacodec: ['libvpx-vp9', '-deadline', 'realtime', '-cpu-used', '8'],
};

const valueOf = (args, option) => (args.includes(option) ? args[args.indexOf(option) + 1] : null);
const inputPart = args => args.slice(0, args.indexOf('-i'));
const outputPart = args => args.slice(args.indexOf('-i'));

const decoderOf = args => valueOf(inputPart(args), '-c:v') ?? valueOf(args, '-hwaccel');
const encoderOf = args => valueOf(outputPart(args), '-c:v');
const isHardware = args => encoderOf(args) in ENCODERS;

const without = (options, args) =>
  args.filter((arg, i) => !options.includes(arg) && !options.includes(args[i - 1]));

/**
 * The same command, muxer included, with software where the hardware would be. It may `overshoot`
 * by a factor, pass the picture through a `filter` that spoils it, or take `more` options.
 */
function played(args, { overshoot = 1, filter, more = [] } = {}) {
  const output = without([...HARDWARE_ONLY, '-c:v', '-b:v'], outputPart(args));
  const target = output.pop();
  if (filter) {
    output[output.indexOf('-vf') + 1] += `,${filter}`;
  }
  const bitrate = Math.round(valueOf(args, '-b:v') * overshoot);
  const rate = ['-b:v', bitrate, '-maxrate', bitrate, '-bufsize', Math.round(bitrate / 4)];
  return {
    args: [
      ...without([...HARDWARE_ONLY, '-c:v'], inputPart(args)),
      ...[...output, '-c:v', ...ENCODERS[encoderOf(args)], ...rate.map(String), ...more, target],
    ],
  };
}

module.exports = { decoderOf, encoderOf, isHardware, played, valueOf };
