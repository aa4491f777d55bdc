import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import {
  FIXED_PRESETS,
  MAX_QUALITY_PCT,
  MIN_QUALITY_PCT,
  settingsFor,
  type CompressSettings,
} from '../src/utils/media/tools/presets';
import { MAX_SIDE } from '../src/utils/media/source/facts';

export const USAGE = `Usage:
  video-compressor                 serve the app to a browser on this computer
  video-compressor compress INPUT  compress one video to MP4

Options for compress:
  --preset high|balanced|max  balanced unless given
  --short-side N              Custom: the short side in pixels, never enlarged
  --quality PCT               Custom: ${MIN_QUALITY_PCT} to ${MAX_QUALITY_PCT}
  --mute                      leave the sound out
  --out FILE                  a new file; unless given, a dated name in this folder
  --json                      print the result as one JSON object`;

export interface CompressOptions {
  input: string;
  settings: CompressSettings;
  out: string | undefined;
  json: boolean;
}

function wholeNumber(option: string, text: string | undefined, min: number, max: number) {
  const value = Number(text);
  if (text !== undefined && !(Number.isInteger(value) && value >= min && value <= max)) {
    throw new Error(`${option} takes a whole number from ${min} to ${max}.`);
  }
  return text === undefined ? undefined : value;
}

/** There are no short options, so `-clip.mp4` is a file. So is `--clip.mp4`, if it exists. */
const shieldFileName = (arg: string) =>
  /^-[^-]/.test(arg) || (arg.startsWith('--') && existsSync(arg)) ? `./${arg}` : arg;

export function parseCompressOptions(args: string[]): CompressOptions {
  const { values, positionals } = parseArgs({
    args: args.map(shieldFileName),
    allowPositionals: true,
    options: {
      preset: { type: 'string' },
      'short-side': { type: 'string' },
      quality: { type: 'string' },
      mute: { type: 'boolean', default: false },
      out: { type: 'string' },
      json: { type: 'boolean', default: false },
    },
  });
  const [command, input, ...extra] = positionals;
  if (command !== 'compress' || input === undefined || extra.length > 0) {
    throw new Error(USAGE);
  }
  if (/\.(mkv|mov|avi|webm|mp3)$/i.test(values.out ?? '')) {
    throw new Error('The output is always MP4. End --out with .mp4.');
  }

  const side = wholeNumber('--short-side', values['short-side'], 16, MAX_SIDE);
  const quality = wholeNumber('--quality', values.quality, MIN_QUALITY_PCT, MAX_QUALITY_PCT);
  const custom = side !== undefined || quality !== undefined;
  if (custom && values.preset !== undefined) {
    throw new Error('--short-side and --quality make a Custom setting. Leave --preset out.');
  }
  const preset = FIXED_PRESETS.find(name => name === (values.preset ?? 'balanced'));
  if (!preset) {
    throw new Error(`--preset takes one of: ${FIXED_PRESETS.join(', ')}.`);
  }
  const defaults = settingsFor(custom ? 'custom' : preset);
  return {
    input,
    out: values.out,
    json: values.json,
    settings: {
      ...defaults,
      targetShortSide: side ?? null,
      qualityPct: quality ?? defaults.qualityPct,
      mute: values.mute,
    },
  };
}
