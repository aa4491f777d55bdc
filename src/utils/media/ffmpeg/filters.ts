import type { Workshop } from '../job/workshop';
import type { Colour, Orientation, Picture } from '../source/facts';
import { toneMapFilters, toneTable } from './toneMap';

export interface PictureChange {
  from: Picture;
  width: number;
  height: number;
}

/**
 * Stops FFmpeg turning the full-size picture itself, and marking the output as turned. The mark is
 * reset only where there is one: FFmpeg 9 fails if the frames carry another.
 */
export const ownRotation = ({ orientation }: Picture): string[] => [
  '-noautorotate',
  ...(turn(orientation).length > 0 ? ['-display_rotation', '0'] : []),
];

const DEINTERLACERS: Record<Picture['scan'], string[]> = {
  progressive: [],
  interlaced: ['bwdif=mode=send_frame'],
  'per-frame': ['bwdif=mode=send_frame:deint=interlaced'],
};

const tags = (name: string) =>
  `setparams=colorspace=${name}:color_primaries=${name}:color_trc=${name}`;

/** Players guess an untagged video's colours from its size, which we change. So we state them. */
const ASSUMED_TAGS: Record<Colour, string[]> = {
  tagged: [],
  'untagged-hd': [tags('bt709')],
  'untagged-sd': [tags('unknown')],
  rgb: ['setparams=color_primaries=bt709:color_trc=bt709'],
};

function turn({ transposed, flipX, flipY }: Orientation): string[] {
  if (transposed) {
    const [plain, flipped] = flipX ? ['clock', 'clock_flip'] : ['cclock_flip', 'cclock'];
    return [`transpose=${flipY ? flipped : plain}`];
  }
  return [...(flipX ? ['hflip'] : []), ...(flipY ? ['vflip'] : [])];
}

export const shrinkFactor = ({ from, width }: PictureChange): number => from.width / width;

/** Scales first, so that all else works on the small picture. */
export function pictureFilters(
  change: PictureChange,
  pixelFormat: string,
  tablePath: string,
): string[] {
  const { orientation, scan, colour, hdr } = change.from;
  const [width, height] = orientation.transposed
    ? [change.height, change.width]
    : [change.width, change.height];
  // From half size down, plain averaging is as sharp as bicubic, and cheaper.
  const method = shrinkFactor(change) >= 2 ? 'area' : 'bicubic';
  const scale = `scale=${width}:${height}:flags=${method}:out_range=tv`;
  const format = `format=${pixelFormat}`;
  const resize = hdr
    ? [
        ...(colour.startsWith('untagged') ? ['setparams=colorspace=bt2020nc'] : []),
        `${scale}:out_color_matrix=bt2020,format=yuv420p10`,
        toneMapFilters(hdr, width, height, tablePath),
      ]
    : [...ASSUMED_TAGS[colour], colour === 'rgb' ? `${scale}:out_color_matrix=bt709` : scale];
  return [
    ...DEINTERLACERS[scan],
    ...resize,
    // The scaler gives an SDR picture its format on the way. An HDR one is cheaper to turn first.
    ...(hdr ? [...turn(orientation), format] : [format, ...turn(orientation)]),
    'setsar=1',
    // Captions, HDR hints and rotation that ride on the frames.
    'sidedata=mode=delete',
  ];
}

/** Keeps the file that an HDR picture's filters read at `tablePath` while `work` runs. */
export async function withToneTable<T>(
  workshop: Workshop,
  { hdr }: Picture,
  tablePath: string,
  work: () => Promise<T>,
): Promise<T> {
  if (!hdr) {
    return work();
  }
  try {
    await workshop.write(tablePath, toneTable(hdr));
    return await work();
  } finally {
    await workshop.remove(tablePath);
  }
}
