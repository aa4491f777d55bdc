import type { Command, Workshop } from '../../src/utils/media/job/workshop';

/** The later list replaces the core's. Without the empty proxy, FFmpeg would obey `http_proxy`. */
const HTTP = ['-protocol_whitelist', 'http,tcp', '-http_proxy', ''];

/** A workshop in which `url`, an address of this host, can be read as any file can. */
export function overLoopback(workshop: Workshop, url: string): Workshop {
  const { engine } = workshop;
  const adapt = (input: string, command: Command): Command =>
    input === url
      ? () =>
          command(url).flatMap((word, at, all) => (all[at + 1] === url ? [...HTTP, word] : word))
      : command;
  return {
    ...workshop,
    engine: {
      probe: (input, command, onLine) => engine.probe(input, adapt(input, command), onLine),
      run: (input, command, onPosition) => engine.run(input, adapt(input, command), onPosition),
    },
  };
}
