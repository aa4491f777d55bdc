import { Failure } from '../media/failure';
import { callHost, hostUrl } from './host.web';

type Span = readonly [start: number, end: number];

/** More than ffprobe decodes to learn a file's formats. */
const HEAD_BYTES = 6_000_000;
const MAX_BOXES = 16;

/**
 * The parts of a file that a probe needs. A plain MP4's facts are all in its index, so most of its
 * one large box of frames is left out, and a long video is as quick to pick as a short one.
 */
export async function spansToProbe(file: File): Promise<Span[]> {
  const boxes: { type: string; start: number; end: number }[] = [];
  let start = 0;
  while (start + 8 <= file.size && boxes.length < MAX_BOXES) {
    const header = new DataView(await readable(file.slice(start, start + 16)));
    const short = header.getUint32(0);
    const size = short === 1 && header.byteLength === 16 ? Number(header.getBigUint64(8)) : short;
    const type = new TextDecoder().decode(header.buffer.slice(4, 8));
    boxes.push({ type, start, end: start + size });
    start += Math.max(8, size);
  }
  const [frames, ...more] = boxes.filter(box => box.type === 'mdat' || box.type === 'moof');
  const plain = start === file.size && frames?.type === 'mdat' && more.length === 0;
  return plain && frames.end - frames.start > HEAD_BYTES
    ? [
        [0, frames.start + HEAD_BYTES],
        [frames.end - 1, file.size],
      ]
    : [[0, file.size]];
}

/** The file may have been moved or changed since it was picked. */
const readable = (blob: Blob) =>
  blob.arrayBuffer().catch((error: unknown) => {
    throw new Failure('UNREADABLE', String(error));
  });

/** Puts a copy on the host, under `id`. The host deletes it once it has been used. */
export async function upload(id: string, file: File, spans: Span[], signal?: AbortSignal) {
  await readable(file.slice(0, 1));
  for (const [start, end] of spans) {
    const body = file.slice(start, end);
    await callHost('PUT', `${hostUrl('copies', id)}?at=${start}`, { body, signal });
  }
}
