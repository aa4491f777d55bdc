import { MAX_SAVING_PCT } from '../media/tools/compress';

export const savedBytes = (before: number, after: number): number => Math.max(0, before - after);

export interface SizeChange {
  direction: 'smaller' | 'larger';
  /** Such as "55%", "90%+" or "+4%". */
  figure: string;
}

export function sizeChange(before: number, after: number): SizeChange {
  const percent = Math.round((Math.abs(before - after) / before) * 100);
  if (after > before) {
    return { direction: 'larger', figure: `+${Math.max(1, percent)}%` };
  }
  const overLimit = after * 100 < before * (100 - MAX_SAVING_PCT);
  const figure = overLimit ? `${MAX_SAVING_PCT}%+` : `${percent}%`;
  return { direction: 'smaller', figure };
}

export function describeChange(before: number, after: number): string {
  const { figure, direction } = sizeChange(before, after);
  return `${figure} ${direction}`;
}
