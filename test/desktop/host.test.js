import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { planCompress } from '../../src/utils/media/tools/compress';
import { settingsFor } from '../../src/utils/media/tools/presets';
import { runCli } from '../support/cli';
import { largeClip } from '../support/clips';
import { startHost } from '../support/host';
import { sourceOf } from '../support/sources';
import { ffmpegsUsing, until } from '../support/wait';

let host;
beforeEach(async () => (host = await startHost()));
afterEach(() => host.stop());

const plan = planCompress(sourceOf(), settingsFor('balanced'));

const order = (id, changes) =>
  fetch(`${host.url}api/jobs/${id}`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ outputName: 'a.mp4', plan, ...changes }),
  });

async function startJob() {
  const id = randomUUID();
  await fetch(`${host.url}api/copies/${id}?at=0`, {
    method: 'PUT',
    body: readFileSync(largeClip()),
  });
  const answer = await order(id);
  await until(() => host.list('.scratch').some(name => name.endsWith('.mp4')));
  return answer;
}

async function statusWith(headers) {
  const [response] = await once(get(`${host.url}api/outputs`, { headers }), 'response');
  return response.resume().statusCode;
}

test('it answers only to its own name and its own pages', async () => {
  expect(new URL(host.url).hostname).toBe('127.0.0.1');
  expect(await statusWith({ Origin: host.url.slice(0, -1) })).toBe(200);
  expect(await statusWith({ Origin: 'http://other.invalid' })).toBe(403);
  expect(await statusWith({ Origin: 'null' })).toBe(403);
  expect(await statusWith({ Host: `other.invalid:${host.port}` })).toBe(403);
});

test.each([
  ['a path as the name', { outputName: '../a.mp4' }],
  ['a filter as a size', { plan: { ...plan, video: { ...plan.video, width: '2,negate' } } }],
  ['an option as the date', { plan: { ...plan, capturedAt: '-y' } }],
])('it refuses %s', async (_, changes) => {
  expect((await order(randomUUID(), changes)).status).toBe(400);
});

test.each(['outputs/..%2Fkept.mp4', 'store/..%2Fkept.mp4', 'copies/..%2Fkept.mp4'])(
  '%s reaches no file',
  async path => {
    writeFileSync(host.path('kept.mp4'), 'kept');
    for (const method of ['GET', 'PUT', 'DELETE']) {
      expect((await fetch(`${host.url}api/${path}`, { method })).ok).toBe(false);
    }
    expect(readFileSync(host.path('kept.mp4'), 'utf8')).toBe('kept');
  },
);

test('it streams a range of an output', async () => {
  writeFileSync(host.path('outputs', '100% #1.mp4'), '0123456789');
  const response = await fetch(`${host.url}api/outputs/100%25%20%231.mp4`, {
    headers: { Range: 'bytes=2-4' },
  });
  expect([response.status, await response.text()]).toEqual([206, '234']);
});

test('during a job, a second job is refused and a second host leaves it alone', async () => {
  const answer = await startJob();
  expect(await (await order(randomUUID())).json()).toEqual({ failure: 'BUSY' });
  const env = { VIDEO_COMPRESSOR_DATA: host.data, VIDEO_COMPRESSOR_PORT: String(host.port) };
  expect((await runCli([], { env })).stderr).toContain('set VIDEO_COMPRESSOR_PORT');
  expect(host.list('.scratch')).toHaveLength(2);
  await answer.body.cancel();
  await until(() => host.list('.scratch').length === 0);
});

test('when it exits, FFmpeg has stopped and no partial file stays', async () => {
  await startJob();
  expect(ffmpegsUsing(host.data)).toHaveLength(1);
  expect(await host.stop('SIGINT')).toEqual([0, null]);
  expect([ffmpegsUsing(host.data), host.list('.scratch'), host.list('outputs')]).toEqual([
    [],
    [],
    [],
  ]);
});
