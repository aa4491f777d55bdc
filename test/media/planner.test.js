import { planCompress } from '../../src/utils/media/tools/compress';
import { estimatedBytes } from '../../src/utils/media/plan/estimate';
import { sizeNotices } from '../../src/utils/text/notices';
import { settingsFor, shortSideChoices } from '../../src/utils/media/tools/presets';
import { describeChange } from '../../src/utils/text/savings';
import { formatBytes, formatDuration } from '../../src/utils/text/units';
import { sourceOf } from '../support/sources';

const plan = (preset, settings, source = sourceOf()) =>
  planCompress(source, { ...settingsFor(preset), ...settings });

const silentAt = bitrateBps =>
  sourceOf({ video: { bitrateBps }, audio: null, sizeBytes: (bitrateBps * 60) / 8 });

test.each([
  ['high', {}, [1920, 1080, 9_100_000]],
  ['balanced', {}, [1280, 720, 5_850_000]],
  ['max', {}, [854, 480, 1_950_000]],
  ['custom', { targetShortSide: 720, qualityPct: 90 }, [1280, 720, 5_200_000]],
  ['custom', { targetShortSide: 2160, qualityPct: 50 }, [1920, 1080, 6_500_000]],
])('%s %j has the size and bitrate of its rule', (preset, settings, wanted) => {
  const { video } = plan(preset, settings);
  expect([video.width, video.height, Math.round(video.bitrateBps / 10) * 10]).toEqual(wanted);
});

test('the estimate is picture and sound over the length, plus 2 %', () => {
  expect(estimatedBytes(plan('balanced'))).toBeCloseTo(((5_850_000 + 128_000) * 60 * 1.02) / 8, -1);
  expect(estimatedBytes(plan('balanced', { mute: true }))).toBeCloseTo(
    (5_850_000 * 60 * 1.02) / 8,
    -1,
  );
});

test('the bitrate is raised so that the estimate saves no more than 90 %', () => {
  const bytes = estimatedBytes(plan('custom', { targetShortSide: 360, qualityPct: 10 }));
  expect(bytes).toBeCloseTo(10_000_000, -2);
  expect(describeChange(100_000_000, bytes)).toBe('90% smaller');
});

test.each([
  ['max', 1_000_000, 300_000],
  ['max', 400_000, 180_000],
  ['custom', 1_000_000, 200_000],
  ['custom', 150_000, 150_000],
])("%s's floor on a source of %d bps is %d", (preset, sourceBps, wanted) => {
  expect(plan(preset, { qualityPct: 10 }, silentAt(sourceBps)).video.bitrateBps).toBe(wanted);
});

test('an estimate over 90 % of the source says that there is little to save', () => {
  expect(sizeNotices(plan('custom', { qualityPct: 100 }))).toEqual([
    expect.stringContaining('little to save'),
  ]);
  expect(sizeNotices(plan('high'))).toEqual([]);
});

test('resolutions above the source are not offered', () => {
  expect(shortSideChoices(720)).toEqual([720, 480, 360]);
  expect(shortSideChoices(176)).toEqual([]);
});

test.each([
  [45, '55% smaller'],
  [10, '90% smaller'],
  [9.9, '90%+ smaller'],
  [100.1, '+1% larger'],
  [112, '+12% larger'],
])('100 bytes to %d read as %s', (after, text) => {
  expect(describeChange(100, after)).toBe(text);
});

test('sizes and lengths read as on a phone', () => {
  expect([0, 999, 999_600, 45_670_000, 1e8, 1.25e9].map(formatBytes)).toEqual([
    '0 B',
    '999 B',
    '1 MB',
    '45.7 MB',
    '100 MB',
    '1.3 GB',
  ]);
  expect([0, 59_600, 3_723_000].map(formatDuration)).toEqual(['0:00', '1:00', '1:02:03']);
});
