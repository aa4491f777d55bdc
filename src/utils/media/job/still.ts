import { fitSize } from '../tools/compress';
import type { Workshop } from './workshop';
import { Failure } from '../failure';
import { ownRotation, pictureFilters, withToneTable } from '../ffmpeg/filters';
import { inputArguments } from '../ffmpeg/input';
import type { Picture, SourceMedia } from '../source/facts';
import { supervise } from './supervise';

const POSTER_SHORT_SIDE = 540;

export interface Still {
  input: string;
  index: number;
  picture: Picture;
  shortSide: number;
  atMs: number;
  path: string;
  signal?: AbortSignal;
}

/** Writes one frame as a JPEG: upright, and in standard colour. */
export async function writeFrame(workshop: Workshop, still: Still): Promise<void> {
  const { picture, path } = still;
  const tablePath = `${path}.cube`;
  const change = { from: picture, ...fitSize(picture, still.shortSide) };
  const filters = [
    ...pictureFilters(change, 'yuv420p', tablePath),
    'scale=out_range=pc:out_color_matrix=bt601',
  ];
  const command = (url: string) => [
    ...['-nostdin', '-y', ...ownRotation(picture)],
    ...(still.atMs > 0 ? ['-ss', String(still.atMs / 1000)] : []),
    ...inputArguments(url),
    ...['-map', `0:${still.index}`, '-vf', filters.join(','), '-frames:v', '1'],
    ...['-abort_on', 'empty_output', '-q:v', '4', '-f', 'mjpeg', `file:${path}`],
  ];
  try {
    const run = () => workshop.engine.run(still.input, command, () => {});
    const exit = await withToneTable(workshop, picture, tablePath, () =>
      supervise(workshop, run, { signal: still.signal }),
    );
    if (exit.code !== 0) {
      throw new Failure('UNREADABLE', exit.log);
    }
  } catch (error) {
    await workshop.remove(path);
    throw error;
  }
}

/** The picked video's first frame, for where the player cannot show it. */
export const writeStill = (
  workshop: Workshop,
  { input, source, path }: { input: string; source: SourceMedia; path: string },
): Promise<void> =>
  writeFrame(workshop, {
    input,
    path,
    index: source.video.index,
    picture: source.video.picture,
    shortSide: POSTER_SHORT_SIDE,
    atMs: 0,
  });
