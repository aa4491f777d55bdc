import { Failure } from '../media/failure';
import type { PickedVideo, Picker } from './types';

const picked = new Map<string, File>();

export function fileOf(video: PickedVideo): File {
  const file = picked.get(video.uri);
  if (!file) {
    throw new Failure('UNREADABLE');
  }
  return file;
}

/** No filter by type: a video's name may have any ending, or none. */
const chooseFile = () =>
  new Promise<File | undefined>(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    document.body.append(input);
    input.click();
  });

export const picker: Picker = {
  origins: ['files'],
  async pick(_origin, onChosen) {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    onChosen();
    const uri = crypto.randomUUID();
    picked.set(uri, file);
    return { uri, previewUrl: URL.createObjectURL(file), name: file.name };
  },
  async release(video) {
    picked.delete(video.uri);
    URL.revokeObjectURL(video.previewUrl);
  },
};
