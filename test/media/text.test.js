import fc from 'fast-check';
import { formatTime, parseTime } from '../../src/utils/text/time';
import { formatBytes, formatLength, parseBytes, roundedUp } from '../../src/utils/text/units';

fc.configureGlobal({ seed: 20_270_105, numRuns: 500 });

test.each([
  ['8', 8e6],
  ['7.5', 7.5e6],
  ['7,5', 7.5e6],
  ['.5', 5e5],
  ['8.2', 8.2e6],
  ['20MB', 20e6],
  [' 20 mb ', 20e6],
  ['8MiB', 8_388_608],
  ['500KB', 5e5],
  ['1GB', 1e9],
  ['123456B', 123_456],
])('the size "%s" is %i bytes', (text, bytes) => expect(parseBytes(text)).toBe(bytes));

test.each([
  '',
  'MB',
  '0',
  '-5',
  '1e3',
  '1,000',
  '7.5.1',
  '20 megs',
  '0.5B',
  '9999999GB',
  '1constructor',
])('"%s" is no size', text => expect(parseBytes(text)).toBeNull());

test.each([
  [999, '999 B'],
  [999_499, '999 KB'],
  [999_500, '1 MB'],
  [7_540_000, '7.5 MB'],
  [404_400_000, '404 MB'],
])('%i bytes read %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text));

test('a size that is needed, typed back as it was shown, is enough', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999 }),
      fc.integer({ min: 0, max: 8 }),
      (figures, zeros) => {
        const bytes = figures * 10 ** zeros;
        expect(parseBytes(formatBytes(roundedUp(bytes)))).toBeGreaterThanOrEqual(bytes);
      },
    ),
  );
});

test.each([
  ['75', 75_000],
  ['1:15', 75_000],
  ['1:15.5', 75_500],
  ['1:15,5', 75_500],
  ['1:02:03', 3_723_000],
  [' 1 : 15 . 5 ', 75_500],
  ['90:00', 5_400_000],
  ['.5', 500],
  ['2.', 2000],
  ['0.033', 33],
  ['0', 0],
])('the time "%s" is %i ms', (text, ms) => expect(parseTime(text)).toBe(ms));

test.each([
  '',
  ' ',
  '.',
  ':',
  '1:',
  ':15',
  '1:60',
  '-1',
  '1 15',
  '1e3',
  '15s',
  '1:2:3:4',
  '1.5:00',
])('"%s" is no time', text => expect(parseTime(text)).toBeNull());

test('a time that is shown parses back to its tenth of a second', () => {
  fc.assert(
    fc.property(fc.nat(86_400_000), ms => {
      expect(parseTime(formatTime(ms))).toBe(Math.round(ms / 100) * 100);
    }),
  );
});

test.each([
  [20, '0.1 s'],
  [400, '0.4 s'],
  [949, '0.9 s'],
  [950, '0:01'],
  [59_600, '1:00'],
  [750_000, '12:30'],
  [3_723_000, '1:02:03'],
])('a length of %i ms reads %s', (ms, text) => expect(formatLength(ms)).toBe(text));
