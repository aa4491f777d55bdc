import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import version1 from '../fixtures/stored-v1.json';

/** Puts finished jobs and their files into a host's data folder, oldest first. */
export function seedJobs(data, count, changes, thumbnail = '') {
  const { value: done } = JSON.parse(Object.values(version1)[1]);
  const write = (folder, name, content) => {
    mkdirSync(join(data, folder), { recursive: true });
    writeFileSync(join(data, folder, name), content);
  };
  return Array.from({ length: count }, (_, i) => {
    const createdAt = new Date(Date.UTC(2026, 0, 1, i)).toISOString();
    const job = { ...done, id: randomUUID(), outputName: `Clip ${i}.mp4`, createdAt, ...changes };
    write('store', `job.${job.id}`, JSON.stringify({ version: 1, value: job }));
    write('outputs', job.outputName, Buffer.alloc(1000));
    write('thumbnails', `${job.id}.jpg`, thumbnail);
    return job;
  });
}
