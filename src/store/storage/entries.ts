import type { Storage } from '../../utils/device/types';
import { decodeJob, decodePrefs, encode, type Job, type Prefs } from './format';

export interface Stored {
  history: Record<string, Job>;
  prefs: Prefs;
}

const PREFS_KEY = 'prefs';
const JOB_PREFIX = 'job.';
/** A queue adds 200 rows at once, and a browser refuses that many lasting requests. */
const WRITES_AT_ONCE = 16;

export const jobKey = (id: string): string => JOB_PREFIX + id;

/** The jobs among the stored texts. `job` is null where the entry is damaged. */
export const jobEntries = (texts: Record<string, string>) =>
  Object.entries(texts)
    .filter(([key]) => key.startsWith(JOB_PREFIX))
    .map(([key, text]) => {
      const job = decodeJob(text);
      return { key, text, job: job && key === jobKey(job.id) ? job : null };
    });

/**
 * Keeps the stored state as one small entry for each job and one for the preferences, and writes
 * only those that changed. So no entry grows with the history, a bad entry costs one row, and a
 * failed read cannot lead to writing over what is there.
 */
export class Entries {
  /** What is known to be in storage, by key. Values are immutable, so identity tells of a change. */
  private readonly stored = new Map<string, Job | Prefs>();
  private damagedKeys: string[] = [];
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
    const prefsText = texts[PREFS_KEY];
    if (prefsText !== undefined) {
      const prefs = decodePrefs(prefsText);
      this.damagedPrefs = prefs ? undefined : prefsText;
      state.prefs = prefs ?? this.defaultPrefs;
      this.stored.set(PREFS_KEY, state.prefs);
    }
    for (const { key, job } of jobEntries(texts)) {
      if (job) {
        state.history[job.id] = job;
        this.stored.set(key, job);
      } else {
        this.damagedKeys.push(key);
      }
    }
    const damagedJobs = this.damagedKeys.length;
    this.readFailed = false;
    return { state, damagedJobs, damagedPrefs: this.damagedPrefs !== undefined };
  }

  /** Tries every change, then rejects if one failed. The next write tries that one again. */
  write(state: Stored): Promise<void> {
    return this.inTurn(() => this.writeChanges(state));
  }

  /** Removes the entries that `read` could not make sense of. */
  discardDamaged(): Promise<void> {
    return this.inTurn(async () => {
      const prefs = this.damagedPrefs === undefined ? [] : [PREFS_KEY];
      await this.storage.remove([...this.damagedKeys, ...prefs]);
      this.damagedKeys = [];
      this.damagedPrefs = undefined;
    });
  }

  private inTurn(step: () => Promise<void>): Promise<void> {
    const done = this.queue.then(step);
    this.queue = Promise.allSettled([done]);
    return done;
  }

  private async writeChanges({ history, prefs }: Stored): Promise<void> {
    const wanted = new Map<string, Job | Prefs>([[PREFS_KEY, prefs]]);
    Object.values(history).forEach(job => wanted.set(jobKey(job.id), job));
    const changed = [...wanted].filter(([key, value]) => this.stored.get(key) !== value);
    const results = await Promise.allSettled([
      this.remove([...this.stored.keys()].filter(key => !wanted.has(key))),
    ]);
    for (let i = 0; i < changed.length; i += WRITES_AT_ONCE) {
      const some = changed.slice(i, i + WRITES_AT_ONCE);
      results.push(...(await Promise.allSettled(some.map(([key, value]) => this.put(key, value)))));
    }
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
