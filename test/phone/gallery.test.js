import { phone } from './fakes/phone';
import fs from 'node:fs';
import { files } from '../../src/utils/device/files';
import { outputPath } from '../../src/utils/device/folders';
import { gallery } from '../../src/utils/device/gallery';
import { AWKWARD } from './awkwardName';

const { photos } = phone;
const NAME = `${AWKWARD}.mp4`;
const IOS = { os: 'ios' };
const ANDROID_9 = { os: 'android', version: 28 };
const ANDROID_10 = { os: 'android', version: 29 };

async function launch(system) {
  phone.reset(system);
  await files.prepare();
  fs.writeFileSync(outputPath(NAME), 'video');
}

test.each([IOS, ANDROID_9, ANDROID_10])('%j saves one copy into the album', async system => {
  await launch(system);
  expect(await gallery.save(NAME, 'Compressed')).toBe('saved');
  expect(photos.saved).toEqual([{ name: NAME, album: 'Compressed', sizeBytes: 5 }]);
});

test.each([
  [IOS, 'blocked'],
  [ANDROID_9, 'denied'],
  [ANDROID_9, 'blocked'],
])('%j saves nothing while access is %s, and once after it is granted', async (system, access) => {
  await launch(system);
  photos.access = access;
  expect(await gallery.save(NAME, 'Compressed')).toBe('denied');
  expect(photos.saved).toEqual([]);

  await gallery.openSettings();
  expect(photos.settingsOpened).toBe(1);
  photos.access = 'granted';
  expect(await gallery.save(NAME, 'Compressed')).toBe('saved');
  expect(photos.saved).toHaveLength(1);
});

test('Android 10 asks for no permission', async () => {
  await launch(ANDROID_10);
  await gallery.save(NAME, 'Compressed');
  expect(photos.requests).toEqual([]);
});

test('limited access on iOS saves without an album', async () => {
  await launch(IOS);
  photos.access = 'limited';
  expect(await gallery.save(NAME, 'Compressed')).toBe('saved');
  expect(photos.saved).toEqual([{ name: NAME, album: '', sizeBytes: 5 }]);
});

test.each([
  ['../Music', '_Music'],
  [' .hidden', 'hidden'],
  ['Été: 1/2', 'Été_ 1_2'],
])('on Android the album %j is the one visible folder %j', async (album, folder) => {
  await launch(ANDROID_10);
  await gallery.save(NAME, album);
  expect(photos.saved[0].album).toBe(folder);
});

test('a missing file rejects and adds nothing', async () => {
  await launch(ANDROID_9);
  await expect(gallery.save('gone.mp4', 'Compressed')).rejects.toMatchObject({ code: 'ENOENT' });
  expect(photos.saved).toEqual([]);
});
