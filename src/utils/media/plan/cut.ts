/** Where a span falls among the source's real frames. */
import type { Packet } from '../source/timeline';
import { Spread } from '../source/timeline';
import { endMs, type VideoTrack } from '../source/facts';
import { showsEachPacket } from '../source/readVideo';
import { SAME_FRAME_MS, startsOn, type Span } from './span';

/** A copy may end this many frames before the span does. */
const MOST_FRAMES_EARLY = 3;
/** No more later frames than this are stored before an earlier one. */
const MOST_FRAMES_AHEAD = 6;
/** A span moves back to the start of the frame on screen, unless that is further than this. */
const SNAP_MS = 50;

/** The frames that a route takes. Times are the source's. */
export interface Stretch {
  /** What becomes the output's time zero, and its end. */
  originMs: number;
  endMs: number;
  /** When the first and the last frame begin. The first is the one on screen at `originMs`. */
  firstMs: number;
  lastMs: number;
  /** Null where packets do not count frames. */
  frames: number | null;
}

export interface Cut {
  exact: Stretch;
  /** Null if it starts on no keyframe, or would end too early. */
  copy: Stretch | null;
  /** The keyframe that the first frame needs. Null if it lies before what was read. */
  keyframeMs: number | null;
  keyframesMs: number[];
  /** What the source spends on the span, with that keyframe. */
  bytes: number;
}

/** Takes the picture's packets in decoding order, from a keyframe before the span to past its end. */
export class Cutter {
  private shown: { ms: number; size: number } | null = null;
  private keyframe: { ms: number; size: number } | null = null;
  private readonly later = { count: 0, bytes: 0, firstMs: Infinity, lastMs: -Infinity };
  private readonly copied = { count: 0, lastMs: -Infinity };
  private framesAfter = 0;
  private unsure = false;
  private readonly keyframes = new Spread();
  private copyFromMs = Infinity;

  constructor(
    private readonly video: VideoTrack,
    private readonly span: Span,
  ) {}

  /** Whether so many later frames have come that none of the span's can follow. */
  get isPastEnd(): boolean {
    return this.framesAfter >= MOST_FRAMES_AHEAD;
  }

  add(ms: number, { size, key, unsure }: Packet): void {
    const { later, copied, span } = this;
    this.unsure ||= unsure;
    if (ms >= span.endMs - SAME_FRAME_MS) {
      // Any frame within the span that is stored after this one needs it.
      this.framesAfter += 1;
      return;
    }
    if (key && startsOn(this.video, span.startMs, ms)) {
      this.copyFromMs = Math.min(this.copyFromMs, ms);
    }
    if (this.framesAfter === 0 && ms > this.copyFromMs - SAME_FRAME_MS) {
      copied.count += 1;
      copied.lastMs = Math.max(copied.lastMs, ms);
    }
    if (ms <= span.startMs + SAME_FRAME_MS) {
      this.shown = ms > (this.shown?.ms ?? -Infinity) ? { ms, size } : this.shown;
      this.keyframe = key ? { ms, size } : this.keyframe;
      return;
    }
    later.count += 1;
    later.bytes += size;
    later.firstMs = Math.min(later.firstMs, ms);
    later.lastMs = Math.max(later.lastMs, ms);
    if (key) {
      this.keyframes.add(ms);
    }
  }

  finish(): Cut {
    const { video, span, later, copied, shown, keyframe } = this;
    const frameMs = 1000 / video.frameRate;
    const untilMs = Math.min(span.endMs, endMs(video));
    const firstMs = Math.max(
      shown?.ms ?? Math.min(later.firstMs, untilMs),
      video.startMs + video.leadInMs,
    );
    const lastMs = Math.max(firstMs, later.lastMs);
    const frames = later.count + (shown ? 1 : 0);
    const counts =
      !this.unsure &&
      video.timed &&
      showsEachPacket(video.codec) &&
      video.picture.scan === 'progressive' &&
      span.startMs >= (video.leadInMs > 0 ? video.startMs + video.leadInMs : 0);
    const wanted = this.copyFromMs > span.startMs + SAME_FRAME_MS ? later.count : frames;
    const copyEndMs = copied.lastMs < lastMs ? copied.lastMs + frameMs : untilMs;
    const copies =
      copied.count > 0 &&
      wanted - copied.count <= MOST_FRAMES_EARLY &&
      untilMs - copyEndMs < (MOST_FRAMES_EARLY + 1) * frameMs;
    return {
      exact: {
        originMs: Math.abs(span.startMs - firstMs) < SNAP_MS ? firstMs : span.startMs,
        endMs: untilMs,
        firstMs,
        lastMs,
        frames: counts ? frames : null,
      },
      copy: copies
        ? {
            originMs: this.copyFromMs,
            endMs: copyEndMs,
            firstMs: this.copyFromMs,
            lastMs: copied.lastMs,
            frames: counts ? copied.count : null,
          }
        : null,
      keyframeMs: keyframe?.ms ?? null,
      keyframesMs: this.keyframes.times,
      bytes: later.bytes + (keyframe?.size ?? shown?.size ?? 0),
    };
  }
}
