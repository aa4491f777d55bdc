import { encodeArguments } from '../../src/utils/media/ffmpeg/arguments';
import { planCompress } from '../../src/utils/media/tools/compress';
import {
  ANDROID_ENCODERS,
  DESKTOP_ENCODERS,
  IOS_ENCODERS,
} from '../../src/utils/media/ffmpeg/encoders';
import { encoderBitrate } from '../../src/utils/media/plan/estimate';
import { settingsFor } from '../../src/utils/media/tools/presets';
import { sourceOf } from '../support/sources';

const turned = { transposed: true, flipX: true, flipY: false };

// A change to any of these is a change to what users get. Look at its frames before accepting it.
const CASES = [
  ['1080p', {}],
  ['1080p on Android', {}, ANDROID_ENCODERS],
  ['1080p on iOS', {}, IOS_ENCODERS],
  ['a portrait in 4K', { picture: { width: 2160, height: 3840, orientation: turned } }],
  ['HLG', { picture: { hdr: { curve: 'hlg', gamut: 'bt2020' } } }],
  ['interlaced', { picture: { scan: 'interlaced', colour: 'untagged-hd' } }],
  ['240 frames a second', { video: { frameRate: 240 } }],
  ['no sound', { audio: null }],
  ['sound that fits', { audio: { bitrateBps: 96_000 } }],
  ['surround sound', { audio: { channels: 6 } }],
  ['sound that starts late', { audio: { startMs: 600, durationMs: 59_400 } }],
  ['a capture date', { capturedAt: '2021-03-04T05:06:07.000Z' }],
];

test.each(CASES)('the arguments for %s', (_, facts, ...rest) => {
  const [[encoder] = DESKTOP_ENCODERS] = rest;
  const plan = planCompress(sourceOf(facts), settingsFor('balanced'));
  const attempt = { encoder, bitrateBps: encoderBitrate(plan), outputPath: 'out', tablePath: 't' };
  expect(encodeArguments(plan, attempt, 'in').join(' ')).toMatchSnapshot();
});
