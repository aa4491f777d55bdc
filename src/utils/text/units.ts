import { shortSide } from '../media/source/facts';

const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** In powers of 1000, as phones and their apps' size limits count. */
export function formatBytes(bytes: number): string {
  let value = bytes;
  let unit = 0;
  while (value >= 999.5 && unit < UNITS.length - 1) {
    value /= 1000;
    unit += 1;
  }
  return `${Number(value.toFixed(unit > 1 && value < 100 ? 1 : 0))} ${UNITS[unit]}`;
}

/** `0:07`, `12:30` or `1:02:03`. */
export function formatDuration(ms: number): string {
  const seconds = Math.round(ms / 1000);
  const minutes = Math.floor(seconds / 60);
  const two = (value: number) => String(value % 60).padStart(2, '0');
  return minutes < 60
    ? `${minutes}:${two(seconds)}`
    : `${Math.floor(minutes / 60)}:${two(minutes)}:${two(seconds)}`;
}

export const formatResolution = (size: { width: number; height: number }): string =>
  `${shortSide(size)}p`;

export const formatCount = (count: number, noun: string): string =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
