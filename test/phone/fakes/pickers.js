// @react-native-documents/picker and react-native-image-picker, and the user in front of them.

const fs = require('node:fs');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { Platform } = require('react-native');
const { disk } = require('./disk');

let choice = null;

const pickers = {
  /** The file behind each `content://` address that Android has granted. */
  grants: new Map(),
  /** The URLs that iOS has opened for the app, and that it has not released. */
  openUrls: new Set(),

  /** The next pick chooses a copy of this file. Returns the path of the user's original. */
  choose(file, name = path.basename(file)) {
    choice = path.join(disk.user, name);
    fs.copyFileSync(file, choice);
    return choice;
  },

  /** The next pick from Photos chooses a video that iCloud cannot deliver. */
  chooseUndeliverable() {
    choice = 'undeliverable';
  },

  /** A `content://` address for a file, as a pick on Android gives. */
  grant(file) {
    const uri = `content://com.android.externalstorage.documents/document/${encodeURIComponent(`primary:${file}`)}`;
    pickers.grants.set(uri, file);
    return uri;
  },

  reset() {
    choice = null;
    pickers.grants.clear();
    pickers.openUrls.clear();
  },
};

/** With nothing chosen, the user backs out. */
function takeChoice() {
  const taken = choice;
  choice = null;
  return taken;
}

function copyToTemporary(file) {
  const copy = path.join(disk.temporary, path.basename(file));
  fs.copyFileSync(file, copy);
  return pathToFileURL(copy).href;
}

pickers.documentPicker = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => typeof error === 'object' && error !== null && 'code' in error,
  types: { video: 'video/*' },

  async pick({ mode = 'import' }) {
    const file = takeChoice();
    if (!file) {
      throw Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });
    }
    const name = path.basename(file);
    if (Platform.OS === 'android') {
      return [{ uri: pickers.grant(file), name }];
    }
    if (mode === 'import') {
      return [{ uri: copyToTemporary(file), name }];
    }
    const uri = pathToFileURL(file).href;
    pickers.openUrls.add(uri);
    return [{ uri, name }];
  },

  releaseSecureAccess: async uris => uris.forEach(uri => pickers.openUrls.delete(uri)),
};

pickers.imagePicker = {
  async launchImageLibrary({ assetRepresentationMode }) {
    if (Platform.OS === 'android') {
      throw new TypeError("Cannot read property 'launchImageLibrary' of null");
    }
    const file = takeChoice();
    if (!file) {
      return { didCancel: true };
    }
    if (file === 'undeliverable') {
      // With no name to append, the library takes the temporary folder itself for its copy.
      fs.rmSync(disk.temporary, { recursive: true });
      return { assets: [{ uri: pathToFileURL(disk.temporary).href }] };
    }
    const uri = copyToTemporary(file);
    if (assetRepresentationMode !== 'current') {
      fs.writeFileSync(disk.resolveUrl(uri), 'encoded again by Photos');
    }
    return { assets: [{ uri, fileName: path.basename(file) }] };
  },
};

module.exports = { pickers };
