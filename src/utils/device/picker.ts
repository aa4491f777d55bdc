import { mkdir, moveFile, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { Failure } from '../media/failure';
import { fileUrl, pathOf, scratchPath } from './folders';
import { addScrap, removeScraps } from './scraps';
import type { PickedVideo, Picker } from './types';

/** On iOS, RNFS lists names in composed form. An output named in any other would look missing. */
const composed = (name: string): string => name.normalize('NFC');

async function pickFromFiles(onChosen: () => void): Promise<PickedVideo | null> {
  try {
    // `import` would copy the file on iOS, and on Android open a picker that hides its name.
    const [{ uri, name }] = await pick({ mode: 'open', type: types.video });
    onChosen();
    return {
      uri: uri.startsWith('file://') ? pathOf(uri) : uri,
      previewUrl: uri,
      name: composed(name ?? 'video'),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function pickFromPhotos(onChosen: () => void): Promise<PickedVideo | null> {
  // The library copies into this folder, and deletes the whole of it when Photos hands over nothing.
  await mkdir(TemporaryDirectoryPath);
  // It is silent from the tap until its copy is done, so the wait is announced behind the sheet.
  onChosen();
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'video',
    assetRepresentationMode: 'current',
  });
  if (didCancel) {
    return null;
  }
  const { uri, fileName } = assets?.[0] ?? {};
  if (!uri || !fileName) {
    throw new Failure('UNREADABLE', `Photos gave no file: ${errorCode}`);
  }

  // Left where it is, the copy would be replaced by the next pick of the same name.
  // The player goes by the extension.
  const copy = scratchPath() + (/\.\w+$/.exec(fileName)?.[0] ?? '.mov');
  await moveFile(pathOf(uri), copy).catch((error: unknown) => {
    throw new Failure('UNREADABLE', String(error));
  });
  const video = { uri: copy, previewUrl: fileUrl(copy), name: composed(fileName) };
  addScrap(video, copy);
  return video;
}

export const picker: Picker = {
  get origins() {
    return Platform.OS === 'ios' ? (['photos', 'files'] as const) : (['files'] as const);
  },

  pick: (origin, onChosen) =>
    origin === 'photos' ? pickFromPhotos(onChosen) : pickFromFiles(onChosen),

  async release(video) {
    await releaseSecureAccess([video.previewUrl]);
    await removeScraps(video);
  },
};
