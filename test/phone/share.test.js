import { phone } from './fakes/phone';
import fs from 'node:fs';
import { files } from '../../src/utils/device/files';
import { outputPath } from '../../src/utils/device/folders';
import { share } from '../../src/utils/device/share';
import { AWKWARD } from './awkwardName';

const NAME = `${AWKWARD}.mp4`;

beforeEach(async () => {
  phone.reset();
  await files.prepare();
  fs.writeFileSync(outputPath(NAME), 'video');
});

test('the sheet gets the output itself, as a video', async () => {
  await share(NAME);
  expect(phone.shareSheet.opened).toEqual([{ file: outputPath(NAME), type: 'video/mp4' }]);
});

test('closing the sheet is not a failure', async () => {
  phone.shareSheet.dismiss = true;
  await expect(share(NAME)).resolves.toBeUndefined();
});
