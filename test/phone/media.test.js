import { phone } from './fakes/phone';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { files } from '../../src/utils/device/files';
import { outputPath } from '../../src/utils/device/folders';
import { media } from '../../src/utils/device/media';
import { picker } from '../../src/utils/device/picker';
import { planCompress } from '../../src/utils/media/tools/compress';
import { AWKWARD } from './awkwardName';

const { disk, ffmpegKit, pickers } = phone;
const OUTPUT = `${AWKWARD}_compress.mp4`;
const SETTINGS = { preset: 'high', targetShortSide: null, qualityPct: 70, mute: false };
const JPEG = Buffer.from([0xff, 0xd8]);

const clips = fs.mkdtempSync(path.join(os.tmpdir(), 'clips-'));
afterAll(() => fs.rmSync(clips, { recursive: true }));

function makeClip(name, filters) {
  const file = path.join(clips, name);
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-f', 'lavfi', '-i', 'testsrc2=s=320x180:r=25:d=2', '-f', 'lavfi'],
    ...['-i', 'sine=d=2', '-vf', filters, '-c:v', 'libx264', '-qp', '10', file],
  ]);
  return file;
}

const SDR = makeClip('sdr.mp4', 'format=yuv420p');
const HLG = makeClip(
  'hlg.mp4',
  'format=yuv420p10le,setparams=color_primaries=bt2020:color_trc=arib-std-b67:colorspace=bt2020nc',
);

const startOf = url => fs.readFileSync(disk.resolveUrl(url)).subarray(0, 2);

const encodersTried = () =>
  ffmpegKit.sessions.flatMap(({ args }) => args.filter((_, n) => args[n - 1] === '-c:v'));

describe.each([
  ['android', 'files', 'h264_mediacodec'],
  ['ios', 'photos', 'h264_videotoolbox'],
])('on %s', (system, origin, hardwareEncoder) => {
  beforeEach(async () => {
    phone.reset({ os: system });
    await files.prepare();
  });

  async function pick(clip) {
    const original = pickers.choose(clip, `${AWKWARD}.mp4`);
    const video = await picker.pick(origin, () => {});
    return { original, video, source: await media.inspect(video) };
  }

  function compress({ video, source }, { signal } = new AbortController(), onProgress = () => {}) {
    const plan = planCompress(source, SETTINGS);
    return media.encode({ jobId: 'job-1', video, plan, outputName: OUTPUT }, onProgress, signal);
  }

  test.each([
    ['standard', SDR],
    ['HDR', HLG],
  ])('a %s video leaves an output, a thumbnail and its original', async (_, clip) => {
    const picked = await pick(clip);
    const { sizeBytes } = await compress(picked);
    await picker.release(picked.video);

    expect(encodersTried()[0]).toBe(hardwareEncoder);
    expect(await files.listOutputs()).toEqual({ [OUTPUT]: sizeBytes });
    expect(startOf(files.thumbnailUrl('job-1'))).toEqual(JPEG);
    expect(disk.appFiles()).toHaveLength(2);
    expect(fs.readFileSync(picked.original).equals(fs.readFileSync(clip))).toBe(true);
  });

  test('a poster lasts until its video is released', async () => {
    const { video, source } = await pick(SDR);
    expect(startOf(await media.poster(video, source))).toEqual(JPEG);
    await picker.release(video);
    expect(disk.appFiles()).toEqual([]);
  });

  test('an output never replaces another, and the failed job leaves nothing', async () => {
    const picked = await pick(SDR);
    fs.writeFileSync(outputPath(OUTPUT), 'earlier');
    await expect(compress(picked)).rejects.toMatchObject({ code: 'UNEXPECTED' });
    await picker.release(picked.video);
    expect(fs.readFileSync(outputPath(OUTPUT), 'utf8')).toBe('earlier');
    expect(disk.appFiles()).toHaveLength(1);
  });

  test('an abort rejects once FFmpeg has exited, and leaves nothing', async () => {
    const picked = await pick(SDR);
    const controller = new AbortController();
    ffmpegKit.script = ({ args }) => ({ args: ['-re', ...args] });
    const job = compress(picked, controller, fraction => fraction > 0 && controller.abort());
    await expect(job).rejects.toMatchObject({ code: 'CANCELLED' });
    expect(ffmpegKit.running()).toEqual([]);
    await picker.release(picked.video);
    expect(disk.appFiles()).toEqual([]);
  });
});
