/** The facts of the specification's clip: 100 MB, 60 s, 1080p. */
export function sourceOf({ picture, video, audio, ...rest } = {}) {
  const track = { startMs: 0, durationMs: rest.durationMs ?? 60_000 };
  return {
    sizeBytes: 100_000_000,
    durationMs: 60_000,
    capturedAt: null,
    soundUnreadable: false,
    video: {
      ...track,
      index: 0,
      bitrateBps: 13_000_000,
      frameRate: 30,
      leadInMs: 0,
      picture: {
        width: 1920,
        height: 1080,
        orientation: { transposed: false, flipX: false, flipY: false },
        scan: 'progressive',
        colour: 'tagged',
        hdr: null,
        ...picture,
      },
      ...video,
    },
    audio:
      audio === null
        ? null
        : {
            ...track,
            index: 1,
            bitrateBps: 256_000,
            channels: 2,
            layout: 'speakers',
            sampleRate: 48_000,
            plainAac: true,
            ...audio,
          },
    ...rest,
  };
}
