import { readFileSync } from 'node:fs';
import { estimatedBytes } from '../../src/utils/media/plan/estimate';
import { FIXED_PRESETS } from '../../src/utils/media/tools/compress';
import { clip, H264, picture, plainClip, tone } from '../support/clips';
import { compress } from '../support/compress';
import { fileOf } from '../support/editFile';

test('the index comes before the frames', async () => {
  const bytes = readFileSync((await compress(plainClip())).path);
  expect(bytes.indexOf('moov')).toBeGreaterThan(0);
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
});

test.each([
  ['a.mp4', ''],
  ['a.mov', '-movflags use_metadata_tags -timecode 01:00:00:00'],
  ['a.mkv', ''],
])('%s keeps its capture date, and loses the location and all else', async (name, options) => {
  const chapters = fileOf(
    'c.txt',
    ';FFMETADATA1\n[CHAPTER]\nTIMEBASE=1/1\nSTART=0\nEND=1\ntitle=Secret\n',
  );
  const tags = [
    'creation_time=2021-03-04T05:06:07Z',
    'location=+48.8577+002.2950/',
    'com.apple.quicktime.location.ISO6709=+48.8577+002.2950/',
    'title=Secret',
  ].flatMap(tag => ['-metadata', tag]);
  const source = clip(
    name,
    picture(),
    tone(),
    ['-i', chapters],
    '-t 1',
    H264,
    tags,
    options,
    '-metadata:s:v handler_name=Secret -metadata:s:a title=Secret',
  );
  const output = await compress(source);
  expect(output.format.tags.creation_time).toBe('2021-03-04T05:06:07.000000Z');
  expect(output.streams).toHaveLength(2);
  expect(output.chapters).toEqual([]);
  expect(readFileSync(output.path, 'latin1')).not.toMatch(/Secret|48\.8577|loci/);
});

test("Apple's own capture date stands in for a missing one", async () => {
  const tag = '-metadata com.apple.quicktime.creationdate=2024-10-04T07:24:39-0700';
  const { format } = await compress(
    clip('a.mov', picture(), '-t 0.3', H264, tag, '-movflags use_metadata_tags'),
  );
  expect(format.tags.creation_time).toBe('2024-10-04T14:24:39.000000Z');
});

test("Apple's capture date outranks the date of a later export", async () => {
  const tags = [
    '-metadata creation_time=2025-05-06T07:08:09Z',
    '-metadata com.apple.quicktime.creationdate=2019-12-31T23:30:00-0100',
  ];
  const { format } = await compress(
    clip('a.mov', picture(), '-t 0.3', H264, ...tags, '-movflags use_metadata_tags'),
  );
  expect(format.tags.creation_time).toBe('2020-01-01T00:30:00.000000Z');
});

test('a source with no date gives an output with none', async () => {
  expect((await compress(plainClip())).format.tags.creation_time).toBeUndefined();
});

describe.each([
  ['noise', 'noise=alls=70:allf=t', '-b:v 1500k'],
  ['calm and then noise', "noise=alls=70:allf=t:enable='gt(t,4)'", '-crf 34'],
  ['a low bitrate', 'null', '-b:v 60k -b:a 24k'],
  ['a picture that hardly changes', 'drawbox=t=fill:w=630', '-crf 30 -an'],
])('five seconds of %s', (_, filter, options) => {
  let source;
  beforeAll(() => {
    source = clip(
      'a.mp4',
      picture(),
      tone(),
      `-t 5 -vf ${filter} -c:v libx264 -preset veryfast`,
      options,
    );
  });

  test.each(FIXED_PRESETS)('end within 10 %% of the estimate on %s', async preset => {
    const { sizeBytes, plan, made } = await compress(source, { preset });
    expect(sizeBytes).toBeLessThanOrEqual(estimatedBytes(plan) * 1.1);
    // Where nothing can be saved, the output is a copy.
    expect(sizeBytes).toBeLessThanOrEqual(plan.source.sizeBytes - (made.copied ? 0 : 1));
  });
});

test('a blank video, with nothing to save, still finishes near its estimate', async () => {
  const source = clip('a.mp4', '-f lavfi -i color=size=1280x720:rate=30 -t 6 -c:v libx264');
  const { sizeBytes, plan } = await compress(source);
  expect(sizeBytes).toBeLessThanOrEqual(estimatedBytes(plan) * 1.1);
});
