import { settingsFor } from '../../src/utils/media/tools/compress';
import { clip, picture, tone } from '../support/clips';
import { runTool } from '../support/compress';
import { joined } from '../support/editFile';

const B_FRAMES = '-c:v libx264 -preset veryfast -bf 3 -b_strategy 0 -g 60 -c:a aac';
const made = (name, rate, options) => clip(name, picture('320x180', rate), tone(), '-t 6', options);

const SOURCES = {
  'one frame a second, stored far out of order': () => made('a.mp4', 1, B_FRAMES),
  'a pause between B-frames, at 120 frames a second': () =>
    made('a.mp4', 120, `-vf select=lt(t\\,1)+gte(t\\,4) -fps_mode vfr ${B_FRAMES}`),
  'Windows Media, whose sound decodes late': () => made('a.wmv', 30, '-q:v 4 -c:a wmav2'),
  'two broadcasts joined': () => {
    const piece = clip('a.ts', picture('320x180'), tone(), '-t 3', B_FRAMES);
    return joined('b.ts', [piece, piece]);
  },
};

const trim = (startMs, endMs) => ({
  tool: 'trim',
  settings: { span: { startMs, endMs }, container: 'mov', track: null },
});
const convert = container => ({
  tool: 'convert',
  settings: { container, mute: false, track: null },
});

// None of these may be taken for a failure of the encoder.
describe.each(Object.keys(SOURCES))('%s', name => {
  let source;
  beforeAll(() => (source = SOURCES[name]()));

  test.each([
    ['is compressed', { tool: 'compress', settings: settingsFor('balanced') }, 6000],
    ['is converted to MKV', convert('mkv'), 6000],
    ['is converted to AVI', convert('avi'), 6000],
    ['is cut in its middle', trim(2000, 3500), 1500],
    ['is cut near its end', trim(2550, 5500), 2950],
  ])('%s', async (_, request, lengthMs) => {
    const output = await runTool(source, request);
    expect(Math.abs(output.format.duration * 1000 - lengthMs)).toBeLessThan(160);
    expect(output.streams).toHaveLength(2);
  });
});
