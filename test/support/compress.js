import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createWorkshop } from '../../desktop/workshop';
import { planCompress } from '../../src/utils/media/tools/compress';
import { encode } from '../../src/utils/media/job/produce';
import { inspect } from '../../src/utils/media/job/inspect';
import { settingsFor } from '../../src/utils/media/tools/presets';
import { digest, newFolder, probe } from './clips';

export const desktop = createWorkshop('');

/**
 * Takes a file through the job steps with real FFmpeg. Whatever the ending, the source must be as it
 * was, and nothing but a good output may be left.
 */
export async function compress(
  file,
  settings = {},
  { workshop = desktop, input = file, ...task } = {},
) {
  const before = digest(file);
  const folder = task.folder ?? newFolder();
  let result;
  try {
    const source = await inspect(workshop, input);
    const plan = planCompress(source, { ...settingsFor('balanced'), ...settings });
    const { path, sizeBytes } = await encode(workshop, {
      input,
      plan,
      scratchStem: join(folder, 'out'),
      onProgress() {},
      signal: new AbortController().signal,
      ...task,
    });
    result = { source, plan, path, sizeBytes, ...probe(path) };
    return result;
  } finally {
    expect(digest(file)).toBe(before);
    expect(readdirSync(folder).map(name => join(folder, name))).toEqual(
      result ? [result.path] : [],
    );
  }
}
