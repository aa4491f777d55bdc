import { stat } from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import { safeName } from '../media/job/names';
import { fileUrl, outputPath } from './folders';
import type { Gallery } from './types';

const ANDROID_10 = 29;
const NO_ALBUM = '';

/** Each of these resolves with the album that may be used, or with null if saving is denied. */
async function askIos(album: string): Promise<string | null> {
  // Add-only access will not do: camera-roll then saves, fails to read the video back, and rejects.
  const status = await request(PERMISSIONS.IOS.PHOTO_LIBRARY);
  if (status === RESULTS.LIMITED) {
    return NO_ALBUM;
  }
  return status === RESULTS.GRANTED ? album : null;
}

async function askAndroid(album: string): Promise<string | null> {
  if (Number(Platform.Version) < ANDROID_10) {
    // camera-roll reads the video back after it has written it.
    const { READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE } = PERMISSIONS.ANDROID;
    const statuses = await requestMultiple([READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE]);
    if (Object.values(statuses).some(status => status !== RESULTS.GRANTED)) {
      return null;
    }
  }
  // Here an album is a folder. A slash would lead out of it, and a leading dot would hide it.
  return safeName(album);
}

export const gallery: Gallery = {
  async save(outputName, album) {
    const path = outputPath(outputName);
    // Rejects if the file is gone. On Android, camera-roll would first add an empty entry.
    await stat(path);
    const allowed = await (Platform.OS === 'ios' ? askIos(album) : askAndroid(album));
    if (allowed === null) {
      return 'denied';
    }
    await CameraRoll.saveAsset(fileUrl(path), { type: 'video', album: allowed });
    return 'saved';
  },

  openSettings: () => openSettings(),
};
