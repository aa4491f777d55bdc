import type { HostLine } from '../../src/utils/device/types';

export const PIECE_BYTES = 2 * 2 ** 20;
const KEPT_PIECES = 16;
const MOST_AHEAD = 3;

/**
 * A file that the page holds. A browser cannot name its path, so the page is asked for the pieces
 * that are read, and no copy is made.
 */
export class PageFile {
  /** By offset, the least recently read first. */
  private readonly kept = new Map<number, Promise<Buffer>>();
  private readonly awaited = new Map<number, { piece: Promise<Buffer>; give(b: Buffer): void }>();

  constructor(
    readonly sizeBytes: number,
    private readonly say: (line: HostLine) => void,
  ) {}

  /** The bytes from `start` to the end. A piece that never comes is waited for, and is no end. */
  async *read(start: number): AsyncGenerator<Buffer> {
    const first = start - (start % PIECE_BYTES);
    for (let at = first; at < this.sizeBytes; at += PIECE_BYTES) {
      const piece = this.piece(at);
      // Most readers want a header or one frame. Only those who go on are read ahead for.
      const ahead = Math.min(MOST_AHEAD, Math.floor((at - first) / PIECE_BYTES / 4));
      for (let next = 1; next <= ahead && at + next * PIECE_BYTES < this.sizeBytes; next += 1) {
        this.piece(at + next * PIECE_BYTES);
      }
      yield (await piece).subarray(Math.max(0, start - at));
    }
  }

  /** False if this is not a piece that was asked for. */
  receive(at: number, bytes: Buffer): boolean {
    const waiter = this.awaited.get(at);
    if (!waiter || bytes.length !== this.endOf(at) - at) {
      return false;
    }
    this.awaited.delete(at);
    waiter.give(bytes);
    return true;
  }

  private endOf(at: number): number {
    return Math.min(at + PIECE_BYTES, this.sizeBytes);
  }

  private piece(at: number): Promise<Buffer> {
    const piece = this.kept.get(at) ?? this.awaited.get(at)?.piece ?? this.ask(at);
    this.kept.delete(at);
    this.kept.set(at, piece);
    [...this.kept.keys()].slice(0, -KEPT_PIECES).forEach(old => this.kept.delete(old));
    return piece;
  }

  private ask(at: number): Promise<Buffer> {
    let give: (bytes: Buffer) => void = () => {};
    const piece = new Promise<Buffer>(resolve => {
      give = resolve;
    });
    this.awaited.set(at, { piece, give });
    this.say({ send: [at, this.endOf(at)] });
    return piece;
  }
}
