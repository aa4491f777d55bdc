import { phone } from './fakes/phone';
import fs from 'node:fs';
import { files } from '../../src/utils/device/files';
import { picker } from '../../src/utils/device/picker';
import { AWKWARD } from './awkwardName';

const { disk, pickers } = phone;
const NAME = `${AWKWARD}.mov`;
// The picker never looks inside a file, so any will do.
const FILE = __filename;
const CONTENT = fs.readFileSync(FILE, 'utf8');

async function launch(os) {
  phone.reset({ os });
  await files.prepare();
}

const pick = origin => picker.pick(origin, () => {});

describe.each([
  ['android', 'files'],
  ['ios', 'files'],
  ['ios', 'photos'],
])('on %s, picking from %s', (os, origin) => {
  beforeEach(() => launch(os));

  test('is offered, gives the real name and announces the choice', async () => {
    const onChosen = jest.fn();
    pickers.choose(FILE, NAME);
    expect(picker.origins).toContain(origin);
    expect((await picker.pick(origin, onChosen)).name).toBe(NAME);
    expect(onChosen).toHaveBeenCalledTimes(1);
  });

  test('gives null when the user backs out', async () => {
    expect(await pick(origin)).toBeNull();
  });

  test('gives a name with a separate accent in composed form', async () => {
    pickers.choose(FILE, 'e\u0301te\u0301.mov');
    expect((await pick(origin)).name).toBe('\u00e9t\u00e9.mov');
  });

  test('leaves only the untouched original once released, also twice', async () => {
    const original = pickers.choose(FILE, NAME);
    const video = await pick(origin);
    await picker.release(video);
    await picker.release(video);
    expect(disk.appFiles()).toEqual([]);
    expect(pickers.openUrls.size).toBe(0);
    expect(fs.readFileSync(original, 'utf8')).toBe(CONTENT);
  });
});

test('Android reads the original through its content address, with no copy', async () => {
  await launch('android');
  const original = pickers.choose(FILE, NAME);
  const video = await pick('files');
  expect(picker.origins).toEqual(['files']);
  expect(pickers.grants.get(video.uri)).toBe(original);
  expect(video.previewUrl).toBe(video.uri);
  expect(disk.appFiles()).toEqual([]);
});

describe('on iOS', () => {
  beforeEach(() => launch('ios'));

  test('a video from Files is read where it is', async () => {
    const original = pickers.choose(FILE, NAME);
    const video = await pick('files');
    expect(video.uri).toBe(original);
    expect(disk.resolveUrl(video.previewUrl)).toBe(original);
    expect(disk.appFiles()).toEqual([]);
  });

  test('a video from Photos is one exact copy that keeps its extension', async () => {
    pickers.choose(FILE, `${AWKWARD}.MP4`);
    const video = await pick('photos');
    expect(fs.readFileSync(video.uri, 'utf8')).toBe(CONTENT);
    expect(disk.resolveUrl(video.previewUrl)).toBe(video.uri);
    expect(disk.appFiles()).toEqual([expect.stringMatching(/\.MP4$/)]);
  });

  test('releasing one pick leaves a second pick of the same video', async () => {
    pickers.choose(FILE, NAME);
    const first = await pick('photos');
    pickers.choose(FILE, NAME);
    const second = await pick('photos');
    await picker.release(first);
    expect(fs.readFileSync(second.uri, 'utf8')).toBe(CONTENT);
  });

  test('a video that Photos cannot deliver is unreadable, and the next pick works', async () => {
    pickers.chooseUndeliverable();
    await expect(pick('photos')).rejects.toMatchObject({ code: 'UNREADABLE' });
    pickers.choose(FILE, NAME);
    expect((await pick('photos')).name).toBe(NAME);
  });
});
