import type { Colour, Orientation, Picture, Size } from '../source/facts';
import { toneMapFilters } from './toneMap';

/** As sharp as Lanczos, with two thirds of its taps. */
const SHARP_CUBIC = 'bicubic:param0=-0.2:param1=0.8';

export interface PictureChange extends Size {
  from: Picture;
  /** Plain averaging is cheaper than the usual scaler, and softer. */
  scaler?: 'area';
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

/**
 * Fills the size, unless the picture has changed its shape since the start, as a call does when the
 * phone is turned. That one is fitted inside, and `pad` adds the bars.
 */
function scaleInto(width: number, height: number, shape: number): string {
  const fitted = (test: string, side: number, other: string) =>
    `'if(${test},max(2,2*floor(${other}/2)),${side})'`;
  const w = fitted(
    `lt(dar,${(shape * 0.97).toFixed(4)})`,
    width,
    `${width}*dar/${shape.toFixed(4)}`,
  );
  const h = fitted(
    `gt(dar,${(shape * 1.03).toFixed(4)})`,
    height,
    `${height}*${shape.toFixed(4)}/dar`,
  );
  return `scale=${w}:${h}`;
}

/** Scales first, so that all else works on the small picture. */
export function pictureFilters(
  change: PictureChange,
  pixelFormat: string,
  tablePath: string,
): string[] {
  const { from } = change;
  const { orientation, scan, colour, hdr } = from;
  const stored = ({ width, height }: Size) =>
    orientation.transposed ? { width: height, height: width } : { width, height };
  const { width, height } = stored(change);
  const size = scaleInto(width, height, stored(from).width / stored(from).height);
  const scale = `${size}:flags=${change.scaler ?? SHARP_CUBIC}:out_range=tv`;
  const pad = `pad=${width}:${height}:-1:-1`;
  const format = `format=${pixelFormat}`;
  const resize = hdr
    ? [
        ...(colour.startsWith('untagged') ? ['setparams=colorspace=bt2020nc'] : []),
        `${scale}:out_color_matrix=bt2020,format=yuv420p10,${pad}`,
        toneMapFilters(hdr, width, height, tablePath),
        // An HDR picture is cheaper to turn before it gets its format.
        ...turn(orientation),
        format,
      ]
    : [
        ...ASSUMED_TAGS[colour],
        colour === 'rgb' ? `${scale}:out_color_matrix=bt709` : scale,
        format,
        pad,
        ...turn(orientation),
      ];
  return [
    ...DEINTERLACERS[scan],
    ...resize,
    'setsar=1',
    // Captions, HDR hints and rotation that ride on the frames.
    'sidedata=mode=delete',
  ];
}
