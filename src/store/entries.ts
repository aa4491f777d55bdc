import type { Storage } from '../utils/device/types';
import { decode, encode, JobSchema, PrefsSchema, type Job, type Prefs } from './format';

export interface Stored {
  history: Record<string, Job>;
  prefs: Prefs;
}

const PREFS_KEY = 'prefs';
const JOB_PREFIX = 'job.';

/**
 * Keeps the stored state as one small entry for each job and one for the preferences, and writes
 * only those that changed. So no entry grows with the history, a bad entry costs one row, and a
 * failed read cannot lead to writing over what is there.
 */
export class Entries {
  /** What is known to be in storage, by key. Values are immutable, so identity tells of a change. */
  private readonly stored = new Map<string, Job | Prefs>();
  private damagedPrefs: string | undefined;
  private readFailed = true;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: Storage,
    private readonly defaultPrefs: Prefs,
  ) {
    this.stored.set(PREFS_KEY, defaultPrefs);
  }

  async read(): Promise<{ state: Stored; damagedJobs: number; damagedPrefs: boolean }> {
    const texts = await this.storage.readAll();
    const state: Stored = { history: {}, prefs: this.defaultPrefs };
    let damagedJobs = 0;
    for (const [key, text] of Object.entries(texts)) {
      if (key === PREFS_KEY) {
        const prefs = decode(PrefsSchema, text);
        this.damagedPrefs = prefs ? undefined : text;
        state.prefs = prefs ?? this.defaultPrefs;
        this.stored.set(key, state.prefs);
      } else if (key.startsWith(JOB_PREFIX)) {
        const job = decode(JobSchema, text);
        if (job && key === JOB_PREFIX + job.id) {
          state.history[job.id] = job;
          this.stored.set(key, job);
        } else {
          damagedJobs += 1;
        }
      }
    }
    this.readFailed = false;
    return { state, damagedJobs, damagedPrefs: this.damagedPrefs !== undefined };
  }

  /** Tries every change, then rejects if one failed. The next write tries that one again. */
  write(state: Stored): Promise<void> {
    const writing = this.queue.then(() => this.writeChanges(state));
    this.queue = Promise.allSettled([writing]);
    return writing;
  }

  private async writeChanges({ history, prefs }: Stored): Promise<void> {
    const wanted = new Map<string, Job | Prefs>([[PREFS_KEY, prefs]]);
    Object.values(history).forEach(job => wanted.set(JOB_PREFIX + job.id, job));
    const results = await Promise.allSettled([
      this.remove([...this.stored.keys()].filter(key => !wanted.has(key))),
      ...[...wanted]
        .filter(([key, value]) => this.stored.get(key) !== value)
        .map(([key, value]) => this.put(key, value)),
    ]);
    const failed = results.find(result => result.status === 'rejected');
    if (failed) {
      throw failed.reason;
    }
  }

  private async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await this.storage.remove(keys);
      keys.forEach(key => this.stored.delete(key));
    }
  }

  private async put(key: string, value: Job | Prefs): Promise<void> {
    if (key === PREFS_KEY && this.readFailed) {
      throw new Error('The stored preferences could not be read, so they are not replaced.');
    }
    if (key === PREFS_KEY && this.damagedPrefs !== undefined) {
      await this.storage.write(`unreadable-prefs.${Date.now()}`, this.damagedPrefs);
      this.damagedPrefs = undefined;
    }
    await this.storage.write(key, encode(value));
    this.stored.set(key, value);
  }
}
