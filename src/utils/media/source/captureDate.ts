import type { Fields } from './fields';

const DATE = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)[.\d]*(?:([+-]\d\d):?(\d\d))?/;

function parse(text = ''): string | null {
  const [, day, time, zoneHours, zoneMinutes] = DATE.exec(text) ?? [];
  const date = new Date(`${day}T${time}${zoneHours ? `${zoneHours}:${zoneMinutes}` : 'Z'}`);
  // A camera with no clock writes 1904 or 1970.
  const year = date.getUTCFullYear();
  return year > 1970 && year < 9999 ? date.toISOString() : null;
}

export const captureDate = (format: Fields, video: Fields): string | null =>
  parse(format['tag:creation_time']) ??
  parse(format['tag:com.apple.quicktime.creationdate']) ??
  parse(video['tag:creation_time']) ??
  parse(format['tag:date']);
