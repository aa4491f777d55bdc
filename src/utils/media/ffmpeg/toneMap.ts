/**
 * HDR to SDR at little more than the cost of decoding. A 3D table over every pixel, in RGB, costs
 * twice as much as the decoder. But 4:2:0 has colour for only one pixel in four, so:
 *
 * - every pixel's luma goes through a 1D curve, which is exact for greys;
 * - a half-size picture goes through a 3D table, straight from Y'CbCr to Y'CbCr. That gives the
 *   chroma, and what the 1D curve gets wrong in the luma of strong colours.
 */
import { escapeOnce } from './escape';
import type { Hdr } from '../source/facts';
import { toSdr } from './toneCurve';

/** Odd, so that greys lie on the grid and stay grey. */
const TABLE_SIDE = 33;

/** Limited range, in 10-bit codes. */
const CODES = 1024;
const BLACK = 64;
const LUMA_RANGE = 876;
const NEUTRAL = 512;
const CHROMA_RANGE = 896;

/** PQ's colours crowd around grey, so its chroma is spread out to make use of the whole grid. */
const CHROMA_SPREAD: Record<Hdr['curve'], number> = { hlg: 1, pq: 2 };

const GRID_STEP = CODES / (TABLE_SIDE - 1);
const GRID = Array.from({ length: TABLE_SIDE }, (_, i) => i * GRID_STEP);

const mapCodes = (hdr: Hdr, y: number, cb: number, cr: number) =>
  toSdr(hdr, [
    (y - BLACK) / LUMA_RANGE,
    (cb - NEUTRAL) / CHROMA_RANGE / CHROMA_SPREAD[hdr.curve],
    (cr - NEUTRAL) / CHROMA_RANGE / CHROMA_SPREAD[hdr.curve],
  ]);

const greyCurve = (hdr: Hdr) => GRID.map(y => LUMA_RANGE * mapCodes(hdr, y, NEUTRAL, NEUTRAL)[0]);

/** The 3D table as a .cube file, a slice at a time. Its R, G and B stand for luma, Cb and Cr. */
export function* toneTable(hdr: Hdr): Generator<string> {
  const greys = greyCurve(hdr);
  const cell = (offset: number) => ((NEUTRAL + offset) / CODES).toFixed(4);
  yield `LUT_3D_SIZE ${TABLE_SIDE}\n`;
  for (const cr of GRID) {
    const lines: string[] = [];
    for (const cb of GRID) {
      greys.forEach((grey, i) => {
        const [y, u, v] = mapCodes(hdr, i * GRID_STEP, cb, cr);
        const luma = cell(y * LUMA_RANGE - grey);
        lines.push(`${luma} ${cell(u * CHROMA_RANGE)} ${cell(v * CHROMA_RANGE)}`);
      });
    }
    yield `${lines.join('\n')}\n`;
  }
}

/** The grey curve as an expression: straight pieces between the table's own points. */
function curveExpression(hdr: Hdr): string {
  const ramps = greyCurve(hdr).map((grey, i, greys) => {
    const slope = ((greys[i + 1] ?? grey) - grey) / GRID_STEP;
    return `${slope.toFixed(5)}*clip(val-${i * GRID_STEP},0,${GRID_STEP})`;
  });
  return [BLACK + 0.5, ...ramps].join('+');
}

/** Takes limited-range `yuv420p10` of the given size, and gives BT.709 `yuv420p`. */
export function toneMapFilters(hdr: Hdr, width: number, height: number, tablePath: string): string {
  // The chroma planes keep their size in both scalers. Equal siting stops them being resampled.
  const resize = (divisor: number, method: string) =>
    `scale=${width / divisor}:${height / divisor}:flags=${method}` +
    ':in_chroma_loc=center:out_chroma_loc=center';
  const asBt709 = 'setparams=range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709';
  const factor = CHROMA_SPREAD[hdr.curve];
  const spread = `32768+(val-32768)*${factor}`;
  // lut3d takes only RGB, so the planes are relabelled, not converted. It has SIMD for 16 bits.
  const colour = [
    resize(2, 'area'),
    'format=yuv444p16',
    ...(factor > 1 ? [`lutyuv=y=val:u=${spread}:v=${spread}`] : []),
    'mergeplanes=format=gbrp16:map0p=1:map1p=2:map2p=0',
    `lut3d=file=${escapeOnce(escapeOnce(tablePath))}`,
    'mergeplanes=format=yuv444p16:map0p=2:map1p=0:map2p=1',
    asBt709,
    resize(1, 'bilinear'),
    'format=yuv420p',
  ];
  return [
    `${asBt709},split[full][half]`,
    `[half]${colour.join(',')}[colour]`,
    `[full]lutyuv=y='${curveExpression(hdr)}',format=yuv420p[detail]`,
    // grainmerge adds two planes about their midpoint. Chroma comes from the first input.
    '[colour][detail]blend=c0_mode=grainmerge',
  ].join(';');
}
