import { isFileMissing, refreshOutputs, selectUnlisted } from '../../src/store/outputs';
import { changePrefs } from '../../src/store/prefs';
import {
  clearHistory,
  deleteWithFile,
  freeUnlisted,
  removeFromList,
} from '../../src/store/removal';
import { saveToGallery } from '../../src/store/sending';
import { launch } from '../support/store';

let app;
let job;
beforeEach(async () => {
  app = await launch();
  job = await app.run();
});

test('a row removed from the list leaves its file, which Settings can then free', async () => {
  const kept = await app.run({ sizeBytes: 7 });
  await app.dispatch(removeFromList([job]));
  expect(app.storedJobs()).toEqual([kept]);
  expect([...app.disk.thumbnails]).toEqual([kept.id]);
  expect(selectUnlisted(app.state())).toEqual({ names: [job.outputName], bytes: 40_000_000 });
  await app.dispatch(freeUnlisted());
  expect(app.disk.outputs).toEqual({ [kept.outputName]: 7 });
});

test('a file whose entry this release cannot read is not freed', async () => {
  const key = `job.${job.id}`;
  app.disk.entries[key] = app.disk.entries[key].replace('"version":1', '"version":2');
  app.disk.outputs['stray.mp4'] = 1;
  const next = await app.relaunch();
  await next.dispatch(freeUnlisted());
  expect(Object.keys(app.disk.outputs)).toEqual([job.outputName]);
  expect(next.state().message).toMatch(/^Some files were kept/);
});

test('Clear history keeps the files', async () => {
  await app.dispatch(clearHistory());
  expect(app.storedJobs()).toEqual([]);
  expect(app.disk.outputs).toHaveProperty([job.outputName]);
});

test('a row stays if its file cannot be deleted', async () => {
  app.device.files.removeOutput.mockRejectedValueOnce(new Error('busy'));
  await app.dispatch(deleteWithFile(job));
  expect(app.jobs()).toEqual([job]);
  expect(app.state().message).toMatch(/^Couldn't delete/);
  await app.dispatch(deleteWithFile(job));
  expect([app.jobs(), app.disk.outputs]).toEqual([[], {}]);
});

test('a file is missing when it is gone, and not when the folder cannot be read', async () => {
  jest.spyOn(app.device.files, 'listOutputs').mockRejectedValueOnce(new Error('I/O'));
  delete app.disk.outputs[job.outputName];
  await app.dispatch(refreshOutputs());
  expect(isFileMissing(app.state(), job)).toBe(false);
  await app.dispatch(refreshOutputs());
  expect(isFileMissing(app.state(), job)).toBe(true);
});

test('Save to Gallery saves once into the named album, however often it is tapped', async () => {
  await app.dispatch(changePrefs({ outputFolderName: 'To send' }));
  await Promise.all([1, 2, 3].map(() => app.dispatch(saveToGallery(job.id))));
  await app.dispatch(saveToGallery(job.id));
  expect(app.device.gallery.save.mock.calls).toEqual([[job.outputName, 'To send']]);
  expect(app.storedJobs()[0].savedToGallery).toBe(true);
});

test('a save that is denied or fails is not marked saved', async () => {
  app.device.gallery.save
    .mockResolvedValueOnce('denied')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  expect(await app.dispatch(saveToGallery(job.id))).toBe('denied');
  await app.dispatch(saveToGallery(job.id));
  expect(app.state().message).toBe("Couldn't save to the gallery. Not enough storage.");
  expect(app.jobs()[0].savedToGallery).toBe(false);
});
