import type { Workshop } from './workshop';
import { Failure } from '../failure';
import { readSource } from '../source/readSource';
import { probeArguments, Report } from '../source/report';
import type { SourceMedia } from '../source/facts';
import { supervise } from './supervise';

export async function fillReport(
  workshop: Workshop,
  input: string,
  report: Report,
  signal?: AbortSignal,
): Promise<Report> {
  const probe = () =>
    workshop.engine.probe(
      input,
      url => probeArguments(url, report.depth),
      line => report.addLine(line),
    );
  report.log = (await supervise(workshop, probe, { signal })).log;
  return report;
}

/** Reads a video's facts, from its header where that has them, and else from all its packets. */
export async function inspect(
  workshop: Workshop,
  input: string,
  signal?: AbortSignal,
): Promise<SourceMedia> {
  const ends = await fillReport(workshop, input, new Report('ends'), signal);
  // ffprobe prints no header when its seek fails, as in a file with no index.
  const source =
    (ends.streams.length > 0 ? readSource(ends) : null) ??
    readSource(await fillReport(workshop, input, new Report('whole', ends.isBroadcast), signal));
  if (!source) {
    throw new Failure('UNREADABLE');
  }
  return source;
}
