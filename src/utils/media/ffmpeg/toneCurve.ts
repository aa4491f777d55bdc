import type { Hdr } from '../source/facts';

type Triple = readonly [number, number, number];

/** HDR's reference white (ITU-R BT.2408), and the display that HLG is graded for. */
const WHITE_NITS = 203;
const HLG_PEAK_NITS = 1000;
/** Light up to this share of white is kept as it is; the rest is eased into what remains. */
const KNEE = 0.6;
const SDR_GAMMA = 2.4;

const BT2020_LUMA: Triple = [0.2627, 0.678, 0.0593];
const BT709_LUMA: Triple = [0.2126, 0.7152, 0.0722];

/** Linear light in each gamut to linear BT.709, row by row. */
const TO_BT709: Record<Hdr['gamut'], readonly [Triple, Triple, Triple]> = {
  bt2020: [
    [1.6605, -0.5876, -0.0729],
    [-0.1246, 1.1329, -0.0083],
    [-0.0182, -0.1006, 1.1188],
  ],
  p3: [
    [1.2249, -0.2249, 0],
    [-0.0421, 1.0421, 0],
    [-0.0196, -0.0786, 1.0982],
  ],
  bt709: [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ],
};

const dot = (a: Triple, b: Triple) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const each = <T>(items: readonly [T, T, T], change: (item: T) => number): Triple => [
  change(items[0]),
  change(items[1]),
  change(items[2]),
];

/** Signal to nits, by ITU-R BT.2100. */
const TO_NITS: Record<Hdr['curve'], (signal: Triple) => Triple> = {
  hlg(signal) {
    const scene = each(signal, v =>
      v <= 0.5 ? (v * v) / 3 : (Math.exp((v - 0.55991073) / 0.17883277) + 0.28466892) / 12,
    );
    const gain = HLG_PEAK_NITS * dot(BT2020_LUMA, scene) ** 0.2;
    return each(scene, v => v * gain);
  },
  pq: signal =>
    each(signal, v => {
      const root = v ** (1 / 78.84375);
      const ratio = Math.max(0, root - 0.8359375) / (18.8515625 - 18.6875 * root);
      return 10_000 * ratio ** (1 / 0.1593017578);
    }),
};

/** Meets the straight part at the same slope, and nears 1 without clipping any highlight. */
const shoulder = (light: number) => 1 - (1 - KNEE) ** 2 / (light + 1 - 2 * KNEE);

/**
 * Dims the three channels alike, since a curve on each would turn a blue sky cyan. The brightest
 * lights also pale a little, or they would not look bright.
 */
function intoRange(light: Triple): Triple {
  const brightest = Math.max(...light);
  if (brightest <= KNEE) {
    return light;
  }
  const top = shoulder(brightest);
  const dimming = top / brightest;
  const paling = (1 - dimming) ** 2 / 2;
  return each(light, v => v * dimming * (1 - paling) + top * paling);
}

/** One HDR colour in BT.2020's Y'CbCr, as BT.709's. Y runs from 0 to 1, Cb and Cr from -0.5. */
export function toSdr(hdr: Hdr, [y, cb, cr]: Triple): Triple {
  const signal = each([y + 1.4746 * cr, y - 0.16455 * cb - 0.57135 * cr, y + 1.8814 * cb], v =>
    Math.min(1, Math.max(0, v)),
  );
  const nits = TO_NITS[hdr.curve](signal);
  const light = each(TO_BT709[hdr.gamut], row => Math.max(0, dot(row, nits) / WHITE_NITS));
  const rgb = each(intoRange(light), v => v ** (1 / SDR_GAMMA));
  const luma = dot(BT709_LUMA, rgb);
  return [luma, (rgb[2] - luma) / 1.8556, (rgb[0] - luma) / 1.5748];
}
