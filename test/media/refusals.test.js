import { writeFileSync } from 'node:fs';
import { inspect } from '../../src/utils/media/job/inspect';
import { clip, H264, isFfmpeg7, picture, plainClip, tone } from '../support/clips';
import { compress, desktop } from '../support/compress';
import { cut, fileOf, zeroed } from '../support/editFile';

const footage = (name, options = '') =>
  clip(name, picture('320x180'), tone(), '-t 6 -g 30', H264, options);
const KEY = '00112233445566778899aabbccddeeff';

test.each([
  ['an empty file', () => fileOf('a.mp4', '')],
  ['text', () => fileOf('a.mp4', 'Not a video. '.repeat(999))],
  ['sound alone', () => clip('a.m4a', tone(), '-t 1')],
  [
    'sound with cover art',
    () =>
      clip(
        'a.mp4',
        tone(),
        `${picture()}:duration=0.03`,
        '-t 1 -map 0 -map 1 -c:v mjpeg -disposition:v attached_pic',
      ),
  ],
  ['a photo', () => clip('a.jpg', picture(), '-frames:v 1')],
  ['a photo in an MP4 container', () => clip('a.avif', picture('64x64'), '-frames:v 1')],
  [
    'DRM',
    () =>
      footage(
        'a.mp4',
        `-encryption_scheme cenc-aes-ctr -encryption_key ${KEY} -encryption_kid ${KEY}`,
      ),
  ],
  [
    'a list of other files',
    () => {
      const other = plainClip('other.mp4', 0.3);
      writeFileSync(`${other}.list.mp4`, 'ffconcat version 1.0\nfile other.mp4\n');
      return `${other}.list.mp4`;
    },
  ],
  ['a playlist', () => footage('a.m3u8')],
])('%s gets "Can\'t read this video." from the probe', async (_, make) => {
  await expect(inspect(desktop, make())).rejects.toThrow(/^Can't read this video\.$/);
});

describe('a file that is cut short is called incomplete before anything starts', () => {
  test.each([
    ['MP4 with its index first', 'a.mp4', '-movflags faststart', [0.5, 0.995]],
    ['MP4 with its index last', 'a.mp4', '', [0.5]],
    ['MP4 in fragments', 'a.mp4', '-movflags frag_keyframe+empty_moov', [0.6]],
    ['MKV', 'a.mkv', '', [0.5, 0.93]],
    ['AVI', 'a.avi', '', [0.5]],
    ['FLV', 'a.flv', '-c:a aac', [0.5]],
  ])('%s', async (_, name, options, shares) => {
    const whole = footage(name, options);
    await expect(inspect(desktop, whole)).resolves.toBeDefined();
    for (const share of shares) {
      await expect(inspect(desktop, cut(whole, share))).rejects.toThrow(
        'This video is incomplete.',
      );
    }
  });
});

test.each([
  ['ends in zeros, as a download that stopped does', 'a.mp4', 0.7, 1],
  // FFmpeg 7 does not report frames that fail to decode.
  ...(isFfmpeg7() ? [] : [['has a hole in the middle', 'a.mp4', 0.3, 0.6]]),
  ['has a hole that its reader skips', 'a.mkv', 0.3, 0.6],
])('a file that %s is never called done', async (_, name, from, to) => {
  const source = zeroed(footage(name, '-movflags faststart'), from, to);
  await expect(compress(source)).rejects.toThrow('This video is incomplete.');
});

test.each([
  ['over 8192 pixels wide', () => clip('a.mp4', picture('8200x16'), '-t 0.1', H264)],
  ['over 24 hours long', () => clip('a.mkv', picture('32x32', '1/3600'), '-frames:v 26', H264)],
])('a video %s is too large', async (_, make) => {
  await expect(inspect(desktop, make())).rejects.toThrow('This video is too large.');
});
