/** Keeps a path as text through one level of FFmpeg's option syntax. */
export const escapeOnce = (text: string): string => text.replace(/[\\'[\]:;,=|\s]/g, '\\$&');
