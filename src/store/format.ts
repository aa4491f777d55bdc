/**
 * What users have stored must open in every later release. To change a schema here, raise the
 * version, and have `decode` migrate the older ones. test/fixtures holds a sample of each.
 */
import * as v from 'valibot';
import { FAILURE_CODES } from '../utils/media/failure';
import { FIXED_PRESETS, PRESETS } from '../utils/media/tools/presets';

const VERSION = 1;

const RequestSchema = v.variant('tool', [
  v.object({
    tool: v.literal('compress'),
    settings: v.object({
      preset: v.picklist(PRESETS),
      targetShortSide: v.nullable(v.number()),
      qualityPct: v.number(),
      mute: v.boolean(),
    }),
  }),
]);

const timestamp = v.pipe(v.string(), v.isoTimestamp());

const begun = {
  id: v.string(),
  request: RequestSchema,
  sourceName: v.string(),
  sourceSizeBytes: v.number(),
  estimatedBytes: v.number(),
  /** A name in the outputs folder, never a path. */
  outputName: v.string(),
  width: v.number(),
  height: v.number(),
  durationMs: v.number(),
  createdAt: timestamp,
};

const ended = { ...begun, finishedAt: timestamp };

export const JobSchema = v.variant('status', [
  v.object({ ...begun, status: v.literal('running') }),
  v.object({
    ...ended,
    status: v.literal('done'),
    outputSizeBytes: v.number(),
    savedToGallery: v.boolean(),
  }),
  v.object({ ...ended, status: v.literal('failed'), errorCode: v.picklist(FAILURE_CODES) }),
  v.object({ ...ended, status: v.literal('cancelled') }),
]);

export const PrefsSchema = v.object({
  defaultPreset: v.picklist(FIXED_PRESETS),
  keepNamePrefix: v.boolean(),
  outputFolderName: v.string(),
});

export type Job = v.InferOutput<typeof JobSchema>;
export type RunningJob = Extract<Job, { status: 'running' }>;
export type DoneJob = Extract<Job, { status: 'done' }>;
export type Prefs = v.InferOutput<typeof PrefsSchema>;

export const encode = (value: Job | Prefs): string => JSON.stringify({ version: VERSION, value });

/** Null for an entry that is damaged, or from a later release. */
export function decode<T>(schema: v.GenericSchema<T>, text: string): T | null {
  try {
    const entry: { version?: unknown; value?: unknown } = JSON.parse(text);
    return entry.version === VERSION ? v.parse(schema, entry.value) : null;
  } catch {
    return null;
  }
}
