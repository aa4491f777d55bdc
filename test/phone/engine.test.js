import { phone } from './fakes/phone';
import { files } from '../../src/utils/device/files';
import { workshop } from '../../src/utils/device/media';
import { estimatedBytes } from '../../src/utils/media/plan/estimate';
import { clip, H264, picture, plainClip, tone } from '../support/clips';
import { compress } from '../support/compress';
import { engineContract } from '../support/engineContract';

const { ffmpegKit, pickers } = phone;

const valueOf = (args, option) => (args.includes(option) ? args[args.indexOf(option) + 1] : null);
const isHardware = args => /^h264_/.test(valueOf(args, '-c:v'));
const encodersTried = () =>
  ffmpegKit.sessions.map(({ args }) => valueOf(args, '-c:v')).filter(Boolean);

/** The same command, muxer included, with x264 where the phone's own encoder would be. */
function inSoftware(args, changes = {}) {
  const hardwareOnly = ['-bitrate_mode', '-allow_sw', '-hwaccel'];
  const kept = args.filter(
    (arg, i) => ![arg, args[i - 1]].some(word => hardwareOnly.includes(word)),
  );
  const bitrate = valueOf(args, '-b:v') * (changes.overshoot ?? 1);
  const rate = ['-b:v', '-maxrate'].flatMap(option => [option, String(bitrate)]);
  const output = kept.pop();
  kept.splice(kept.indexOf('-c:v'), 4, '-c:v', 'libx264', '-preset', 'ultrafast', ...rate);
  return {
    args: [...kept, '-bufsize', String(Math.round(bitrate / 4)), ...(changes.more ?? []), output],
  };
}

const withHardware = behave => {
  ffmpegKit.script = ({ args }) => (isHardware(args) ? behave(args) : undefined);
};

async function boot(os) {
  phone.reset({ os });
  await files.prepare();
}

describe('a hardware encoder', () => {
  let source;
  beforeAll(() => {
    source = clip(
      'a.mp4',
      picture(),
      tone(),
      '-t 5 -vf noise=alls=12:allf=t -b:v 4M -b:a 96k',
      H264,
    );
  });
  beforeEach(() => boot('android'));

  // A hundred seconds pass in one.
  const hurried = tick => {
    const timer = setInterval(tick, 10);
    return () => clearInterval(timer);
  };
  const run = (changes, file = source) =>
    compress(file, {}, { workshop: { ...workshop(), ...changes }, input: pickers.grant(file) });
  const FELL_BACK = ['h264_mediacodec', 'h264_mediacodec', 'libopenh264'];

  test('that works is used once, at a constant bitrate, through tee, with the sound copied', async () => {
    withHardware(inSoftware);
    const { audio, plan } = await run();
    expect(encodersTried()).toEqual(['h264_mediacodec']);
    const { args } = ffmpegKit.sessions.find(session => isHardware(session.args));
    expect(['-bitrate_mode', '-f', '-bf', '-g', '-r'].map(option => valueOf(args, option))).toEqual(
      ['cbr', 'tee', '0', '60', '30'],
    );
    expect(plan.audio.copy).toBe(true);
    expect(audio.profile).toBe('LC');
  });

  test('that lacks a constant bitrate is tried in its default mode', async () => {
    withHardware(args => (args.includes('cbr') ? { code: 1 } : inSoftware(args)));
    await run();
    expect(encodersTried()).toEqual(['h264_mediacodec', 'h264_mediacodec']);
  });

  test('that is missing gives way to libopenh264, with a new address each time', async () => {
    const { video } = await run();
    expect(encodersTried().slice(0, 3)).toEqual(FELL_BACK);
    expect(video.tags.encoder).toContain('libopenh264');
    const addresses = ffmpegKit.sessions
      .map(({ args }) => valueOf(args, '-i'))
      .filter(url => url.startsWith('ffkitsaf:'));
    expect(addresses.length).toBeGreaterThan(3);
    expect(new Set(addresses).size).toBe(addresses.length);
  });

  test.each([
    ['with no file', () => ({ code: 0 })],
    ['with no frames', args => inSoftware(args, { more: ['-bsf:v', 'noise=drop=1'] })],
    [
      'without its first keyframe',
      args => inSoftware(args, { more: ['-bsf:v', 'noise=drop=eq(n\\,0)'] }),
    ],
    ['with half the frames', args => inSoftware(args, { more: ['-frames:v', '75'] })],
    ['at another size', args => inSoftware(args, { more: ['-s', '640x368'] })],
    ['without the sound', args => inSoftware(args, { more: ['-bsf:a', 'noise=drop=1'] })],
  ])('that exits 0 %s does not count', async (_, behave) => {
    withHardware(behave);
    const { video } = await run();
    expect(ffmpegKit.sessions.find(({ args }) => isHardware(args)).code).toBe(0);
    expect(encodersTried().slice(0, 3)).toEqual(FELL_BACK);
    expect(video.nb_frames).toBe('150');
  });

  test('that overshoots is aimed lower', async () => {
    withHardware(args => inSoftware(args, { overshoot: 2 }));
    const { sizeBytes, plan } = await run();
    expect(encodersTried()).toEqual(['h264_mediacodec', 'h264_mediacodec']);
    expect(sizeBytes).toBeLessThanOrEqual(estimatedBytes(plan) * 1.1);
  });

  test('that overshoots whatever it is told gives way', async () => {
    withHardware(args => inSoftware(args, { overshoot: 4e6 / valueOf(args, '-b:v') }));
    const { sizeBytes, plan, video } = await run();
    expect(video.tags.encoder).toContain('libopenh264');
    expect(sizeBytes).toBeLessThanOrEqual(estimatedBytes(plan) * 1.1);
  });

  test.each(['until cancelled', 'for ever'])('that hangs %s is given up', async hang => {
    let hanging = false;
    ffmpegKit.script = ({ args }) => {
      hanging = args.includes('cbr');
      return hanging
        ? { hang, positionsMs: [500, 500] }
        : isHardware(args)
          ? inSoftware(args)
          : undefined;
    };
    const { video } = await run({ everySecond: tick => hurried(() => hanging && tick()) });
    expect(encodersTried()).toEqual(['h264_mediacodec', 'h264_mediacodec']);
    expect(video.nb_frames).toBe('150');
  });

  test('and no other that works is ENCODER_UNAVAILABLE', async () => {
    ffmpegKit.script = ({ args }) => (args.includes('-c:v') ? { code: 8 } : undefined);
    await expect(run({}, plainClip())).rejects.toMatchObject({
      code: 'ENCODER_UNAVAILABLE',
      message: "This format isn't supported on this phone.",
    });
  });

  test('on iOS is tried again without hardware decoding', async () => {
    await boot('ios');
    withHardware(args => (args.includes('-hwaccel') ? { code: 1 } : inSoftware(args)));
    await compress(source, {}, { workshop: workshop() });
    expect(encodersTried()).toEqual(['h264_videotoolbox', 'h264_videotoolbox']);
  });
});

describe.each([
  ['android', file => pickers.grant(file)],
  ['ios', file => file],
])('on %s', (os, addressOf) => {
  beforeEach(async () => {
    await boot(os);
    withHardware(inSoftware);
  });
  engineContract(workshop, addressOf);
});
