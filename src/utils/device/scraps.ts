import { remove } from './folders';
import type { PickedVideo } from './types';

/** The files that we made for each picked video, by its `uri`. Only these are ever deleted for it. */
const scraps = new Map<string, string[]>();

export function addScrap(video: PickedVideo, path: string): void {
  scraps.set(video.uri, [...(scraps.get(video.uri) ?? []), path]);
}

export async function removeScraps(video: PickedVideo): Promise<void> {
  const paths = scraps.get(video.uri) ?? [];
  scraps.delete(video.uri);
  await Promise.all(paths.map(remove));
}
