/** Version 1 knew only Compress, to MP4. What has not changed since is left for today's schemas to check. */
import * as v from 'valibot';
import { MAX_SIDE } from '../../utils/media/source/facts';
import {
  DEFAULT_LIMIT_BYTES,
  MAX_QUALITY_PCT,
  MIN_QUALITY_PCT,
} from '../../utils/media/tools/compress';

/** Version 1 took any number for a setting. */
const broughtWithin = (min: number, max: number) =>
  v.pipe(
    v.number(),
    v.transform(value => Math.min(max, Math.max(min, Math.round(value)))),
  );

const JobSchema = v.looseObject({
  request: v.looseObject({
    settings: v.looseObject({
      targetShortSide: v.nullable(broughtWithin(2, MAX_SIDE)),
      qualityPct: broughtWithin(MIN_QUALITY_PCT, MAX_QUALITY_PCT),
    }),
  }),
});

export function jobFromVersion1(value: unknown): unknown {
  const { request, width, height, ...job } = v.parse(JobSchema, value);
  const settings = {
    ...request.settings,
    limitBytes: DEFAULT_LIMIT_BYTES,
    track: null,
    span: null,
  };
  return {
    ...job,
    request: { ...request, settings },
    container: 'mp4',
    picture: { width, height },
    copied: false,
    overEstimate: false,
    savedToFiles: false,
  };
}

export const prefsFromVersion1 = (value: unknown): unknown => ({
  ...v.parse(v.looseObject({}), value),
  limitBytes: DEFAULT_LIMIT_BYTES,
});
