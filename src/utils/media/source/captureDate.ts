import type { Fields } from './fields';

const DATE = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)[.\d]*(?:([+-]\d\d):?(\d\d))?/;

function parse(text = ''): string | null {
  const [, day, time, zoneHours, zoneMinutes] = DATE.exec(text) ?? [];
  const date = new Date(`${day}T${time}${zoneHours ? `${zoneHours}:${zoneMinutes}` : 'Z'}`);
  // A camera with no clock writes 1904 or 1970.
  const year = date.getUTCFullYear();
  return year > 1970 && year < 9999 ? date.toISOString() : null;
}

/** Apple's own key comes first: each export rewrites `creation_time`. */
export const captureDate = (format: Fields, track: Fields): string | null =>
  parse(format['tag:com.apple.quicktime.creationdate']) ??
  parse(format['tag:creation_time']) ??
  parse(track['tag:creation_time']) ??
  parse(format['tag:date']);
