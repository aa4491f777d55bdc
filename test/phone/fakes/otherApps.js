// The apps that share into ours, and React Native's Linking, through which the shares arrive.

const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { Linking, Platform } = require('react-native');
const { disk } = require('./disk');
const { grants } = require('./grants');

const listeners = new Set();
let initialUrl = null;

Linking.getInitialURL = async () => initialUrl;
Linking.addEventListener = (_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** iOS copies each file, and numbers a name that is taken. */
function copyToInbox(file) {
  fs.mkdirSync(otherApps.inbox, { recursive: true });
  const { name, ext, base } = path.parse(file);
  const taken = fs.existsSync(path.join(otherApps.inbox, base));
  const copy = path.join(otherApps.inbox, taken ? `${name}-1${ext}` : base);
  fs.copyFileSync(file, copy);
  return pathToFileURL(copy).href;
}

const otherApps = {
  inbox: path.join(disk.documents, 'Inbox'),

  /** The link that SharedLink.kt makes of a share's `{ uri, name }`. */
  linkOf: files => `shared:${encodeURIComponent(JSON.stringify({ id: randomUUID(), files }))}`,

  /** An app that is not listening yet misses the event. So does one whose activity is new. */
  open(url, { newActivity = false } = {}) {
    if (Platform.OS === 'android' || listeners.size === 0) {
      initialUrl = url;
    }
    if (!newActivity) {
      listeners.forEach(listener => listener({ url }));
    }
  },

  /** Shares the user's files as the platform does. iOS tells of the first alone. */
  share(files, options) {
    const describe = file => ({ uri: grants.give(file, 'media'), name: path.basename(file) });
    const url =
      Platform.OS === 'ios' ? files.map(copyToInbox)[0] : otherApps.linkOf(files.map(describe));
    otherApps.open(url, options);
  },

  reset() {
    listeners.clear();
    initialUrl = null;
  },
};

module.exports = { otherApps };
