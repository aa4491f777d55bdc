// react-native-share.

const fs = require('node:fs');
const { disk } = require('./disk');

const shareSheet = {
  /** `{ file, type }` for each sheet that was opened. */
  opened: [],
  /** Whether the user closes the sheet without sharing. */
  dismiss: false,

  reset: () => Object.assign(shareSheet, { opened: [], dismiss: false }),
};

shareSheet.library = {
  __esModule: true,
  default: {
    async open({ url, type, failOnCancel = true }) {
      const file = disk.resolveUrl(url);
      fs.accessSync(file);
      shareSheet.opened.push({ file, type });
      if (shareSheet.dismiss && failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: !shareSheet.dismiss, message: '' };
    },
  },
};

module.exports = { shareSheet };
