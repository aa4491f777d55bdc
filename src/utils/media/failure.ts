const MESSAGES = {
  UNREADABLE: "Can't read this video.",
  DOLBY_VISION_5: "Can't read this video. Dolby Vision profile 5 isn't supported.",
  SOUND_UNREADABLE: "Can't read this video's sound. Mute it to compress the picture alone.",
  INCOMPLETE: 'This video is incomplete.',
  TOO_LARGE: 'This video is too large. The limits are 8192 pixels a side and 24 hours.',
  NO_STORAGE: 'Not enough storage.',
  ENCODER_UNAVAILABLE: "This format isn't supported on this phone.",
  OVER_ESTIMATE: "This video won't fit in so small a size. Choose a higher quality.",
  ENGINE_UNAVAILABLE: "The video engine isn't running. Start the app again.",
  BUSY: 'Another video is being compressed. Wait for it to finish.',
  INTERRUPTED: 'The app was closed before this finished.',
  CANCELLED: 'Cancelled.',
  UNEXPECTED: 'Something went wrong. Your video is untouched.',
} as const;

export type FailureCode = keyof typeof MESSAGES;

export const FAILURE_CODES = Object.keys(MESSAGES) as FailureCode[];

export const failureMessage = (code: FailureCode): string => MESSAGES[code];

/** The one error type that reaches users. `detail` is for developers, and is never stored. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly detail = '',
  ) {
    super(failureMessage(code));
  }
}

/** FFmpeg, Node, SQLite and the phones' file APIs tell of a full disk only in their own words. */
export const saysDiskIsFull = (text: string): boolean =>
  /no space left|ENOSPC|EDQUOT|quota exceeded|disk is full|enough space|out of space/i.test(text);

export function asFailure(error: unknown): Failure {
  if (error instanceof Failure) {
    return error;
  }
  const detail = String(error);
  return new Failure(saysDiskIsFull(detail) ? 'NO_STORAGE' : 'UNEXPECTED', detail);
}
