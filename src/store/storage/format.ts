/**
 * What users have stored must open in every later release. To change a schema here, raise the
 * version, and migrate the older ones. test/fixtures holds a sample of each.
 */
import * as v from 'valibot';
import { FAILURE_CODES } from '../../utils/media/failure';
import { CONTAINERS } from '../../utils/media/formats';
import { RequestSchema } from '../../utils/media/tools/catalogue';
import { CompressSchema, FIXED_PRESETS } from '../../utils/media/tools/compress';
import { jobFromVersion1, prefsFromVersion1 } from './version1';

const VERSION = 2;

/** What Settings offers as the default preset. */
export const DEFAULT_PRESETS = [...FIXED_PRESETS, 'fit'] as const;

const timestamp = v.pipe(v.string(), v.isoTimestamp());

const ordered = {
  id: v.string(),
  request: RequestSchema,
  sourceName: v.string(),
  createdAt: timestamp,
};

const PlannedSchema = v.object({
  sourceSizeBytes: v.number(),
  estimatedBytes: v.number(),
  /** A name in the outputs folder, never a path. */
  outputName: v.string(),
  container: v.picklist(CONTAINERS),
  /** Null for an MP3. With the length, it is the plan's until the job is done, then the output's. */
  picture: v.nullable(v.object({ width: v.number(), height: v.number() })),
  durationMs: v.number(),
});

/** A job may end before its turn, and so with no plan. */
const stopped = { ...ordered, ...v.partial(PlannedSchema).entries, finishedAt: timestamp };

const JobSchema = v.variant('status', [
  v.object({ ...ordered, status: v.literal('queued') }),
  v.object({ ...ordered, ...PlannedSchema.entries, status: v.literal('running') }),
  v.object({
    ...ordered,
    ...PlannedSchema.entries,
    status: v.literal('done'),
    finishedAt: timestamp,
    outputSizeBytes: v.number(),
    copied: v.boolean(),
    overEstimate: v.boolean(),
    savedToGallery: v.boolean(),
    savedToFiles: v.boolean(),
  }),
  v.object({ ...stopped, status: v.literal('failed'), errorCode: v.picklist(FAILURE_CODES) }),
  v.object({ ...stopped, status: v.literal('cancelled') }),
]);

const PrefsSchema = v.object({
  defaultPreset: v.picklist(DEFAULT_PRESETS),
  /** The size that "Fit under" was last started with. */
  limitBytes: CompressSchema.entries.limitBytes,
  keepNamePrefix: v.boolean(),
  outputFolderName: v.string(),
});

export type Job = v.InferOutput<typeof JobSchema>;
export type QueuedJob = Extract<Job, { status: 'queued' }>;
export type RunningJob = Extract<Job, { status: 'running' }>;
export type DoneJob = Extract<Job, { status: 'done' }>;
export type EndedJob = Exclude<Job, QueuedJob | RunningJob>;
export type Prefs = v.InferOutput<typeof PrefsSchema>;

export const encode = (value: Job | Prefs): string => JSON.stringify({ version: VERSION, value });

const decoder =
  <T>(schema: v.GenericSchema<T>, fromVersion1: (value: unknown) => unknown) =>
  (text: string): T | null => {
    try {
      const { version, value }: { version?: unknown; value?: unknown } = JSON.parse(text);
      if (version === 1) {
        return v.parse(schema, fromVersion1(value));
      }
      return version === VERSION ? v.parse(schema, value) : null;
    } catch {
      return null;
    }
  };

/** Both give null for an entry that is damaged, or from a later release. */
export const decodeJob = decoder(JobSchema, jobFromVersion1);
export const decodePrefs = decoder(PrefsSchema, prefsFromVersion1);
