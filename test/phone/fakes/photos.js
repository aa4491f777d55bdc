// The gallery: camera-roll, and react-native-permissions in front of it.

const fs = require('node:fs');
const path = require('node:path');
const { Platform } = require('react-native');
const { disk } = require('./disk');

const PHOTO_LIBRARY = 'ios.permission.PHOTO_LIBRARY';
const READ_EXTERNAL_STORAGE = 'android.permission.READ_EXTERNAL_STORAGE';
const WRITE_EXTERNAL_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';

const granted = new Set();

const photos = {
  /** What a request for access comes to: 'granted', 'denied', 'blocked' or, on iOS, 'limited'. */
  access: 'granted',
  /** The permissions asked for, in order. */
  requests: [],
  /** `{ name, album, sizeBytes }` for each video in the gallery. */
  saved: [],
  settingsOpened: 0,

  reset() {
    Object.assign(photos, { access: 'granted', requests: [], saved: [], settingsOpened: 0 });
    granted.clear();
  },
};

async function request(permission) {
  photos.requests.push(permission);
  // The manifest declares the storage permissions up to Android 9 only.
  const undeclared = Platform.OS === 'android' && Platform.Version > 28;
  const status = undeclared ? 'blocked' : photos.access;
  if (status === 'granted' || status === 'limited') {
    granted.add(permission);
  }
  return status;
}

photos.permissions = {
  PERMISSIONS: {
    IOS: { PHOTO_LIBRARY },
    ANDROID: { READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE },
  },
  RESULTS: { GRANTED: 'granted', LIMITED: 'limited', DENIED: 'denied', BLOCKED: 'blocked' },
  request,
  requestMultiple: async permissions =>
    Object.fromEntries(await Promise.all(permissions.map(async p => [p, await request(p)]))),
  async openSettings() {
    photos.settingsOpened += 1;
  },
};

photos.cameraRoll = {
  CameraRoll: {
    async saveAsset(url, { album = '' }) {
      const file = disk.resolveUrl(url);
      const ios = Platform.OS === 'ios';
      const oldAndroid = !ios && Platform.Version <= 28;
      if (oldAndroid && !granted.has(WRITE_EXTERNAL_STORAGE)) {
        throw new Error('Album Directory not created. Did you request WRITE_EXTERNAL_STORAGE?');
      }
      if (ios && !/\.(mp4|mov)$/.test(file)) {
        throw new Error('PHPhotosErrorDomain error 3302');
      }
      if (ios && album && photos.access !== 'granted') {
        throw new Error('An album needs full access');
      }
      // The entry is made before the file is read, and is read back afterwards.
      const entry = { name: path.basename(file), album, sizeBytes: 0 };
      photos.saved.push(file.endsWith('.mp3') ? Object.assign(entry, { under: 'Images' }) : entry);
      entry.sizeBytes = fs.statSync(file).size;
      if (ios ? !granted.has(PHOTO_LIBRARY) : oldAndroid) {
        const message = ios ? 'Access denied' : 'no such column: orientation (code 1)';
        throw Object.assign(new Error(message), { code: 'E_UNABLE_TO_SAVE' });
      }
      return { node: {} };
    },
  },
};

module.exports = { photos };
