export const FIXED_PRESETS = ['high', 'balanced', 'max'] as const;
export const PRESETS = [...FIXED_PRESETS, 'custom'] as const;

export type FixedPreset = (typeof FIXED_PRESETS)[number];
export type Preset = (typeof PRESETS)[number];

export const MIN_QUALITY_PCT = 10;
export const MAX_QUALITY_PCT = 100;

export interface CompressSettings {
  preset: Preset;
  /** Custom only. Null keeps the source's size. */
  targetShortSide: number | null;
  /** Custom only. */
  qualityPct: number;
  mute: boolean;
}

export const settingsFor = (preset: Preset): CompressSettings => ({
  preset,
  targetShortSide: null,
  qualityPct: 60,
  mute: false,
});

interface Rule {
  label: string;
  shortSide(settings: CompressSettings): number;
  /** `pixelShare` is the output's pixels over the source's. No floor exceeds the source's rate. */
  bitrate(sourceBps: number, settings: CompressSettings, pixelShare: number): number;
}

const BALANCED_SHARE = 0.45;

export const PRESET_RULES: Record<Preset, Rule> = {
  high: { label: 'High Quality', shortSide: () => Infinity, bitrate: source => source * 0.7 },
  balanced: { label: 'Balanced', shortSide: () => 720, bitrate: source => source * BALANCED_SHARE },
  max: {
    label: 'Maximum',
    shortSide: () => 480,
    bitrate: source => Math.max(source * 0.15, Math.min(300_000, source * BALANCED_SHARE)),
  },
  custom: {
    label: 'Custom',
    shortSide: settings => settings.targetShortSide ?? Infinity,
    bitrate: (source, { qualityPct }, pixelShare) =>
      Math.max(source * (qualityPct / 100) * pixelShare, Math.min(200_000, source)),
  },
};

/** Custom's resolutions besides Original. */
export const shortSideChoices = (sourceShortSide: number): number[] =>
  [1080, 720, 480, 360].filter(side => side <= sourceShortSide);
