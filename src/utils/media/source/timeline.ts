import { finite, positive, type Fields } from './fields';

const KEPT_TIMES = 2000;

/** What one stream's packets add up to, in constant memory. Times are in seconds. */
export class Timeline {
  packets = 0;
  /** The packets that an edit list hides. */
  hidden = 0;
  bytes = 0;
  start = Infinity;
  end = -Infinity;
  firstKeyframe: number | undefined;
  longestGap = 0;
  /** The last packet read is only partly in the file. */
  endsTorn = false;
  /** The first packets' times, in decoding order. */
  readonly times: number[] = [];

  private clock: number | undefined;
  private step = 0;
  /** The sum of the clock's jumps, as where two broadcast files were joined. */
  private jumped = 0;

  /** `mayJump`: the container's clock may restart, and FFmpeg will join the pieces. */
  constructor(private readonly mayJump: boolean) {}

  add(packet: Fields): void {
    const flags = packet.flags ?? '';
    this.packets += 1;
    this.endsTorn = flags.includes('C');

    const expected = (this.clock ?? 0) + this.step;
    const pts = finite(packet.pts_time);
    const clock = finite(packet.dts_time) ?? pts ?? expected;
    const interval = this.clock === undefined ? 0 : clock - this.clock;
    // The thresholds are FFmpeg's own.
    if (this.mayJump && (interval < -0.1 || interval > 10)) {
      this.jumped += expected - clock;
    } else if (interval > 0) {
      this.step = interval;
      this.longestGap = Math.max(this.longestGap, interval);
    }
    this.clock = clock;

    const time = (pts ?? clock) + this.jumped;
    if (flags.includes('K')) {
      this.firstKeyframe ??= time;
    }
    if (flags.includes('D')) {
      this.hidden += 1;
      return;
    }
    this.bytes += positive(packet.size) ?? 0;
    this.start = Math.min(this.start, time);
    this.end = Math.max(this.end, time + (positive(packet.duration_time) ?? this.step));
    if (this.times.length < KEPT_TIMES) {
      this.times.push(time);
    }
  }
}
