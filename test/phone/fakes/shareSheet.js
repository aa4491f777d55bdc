// react-native-share.

const { disk } = require('./disk');

const shareSheet = {
  /** `{ files, type, asSeveral }` for each sheet that was opened. */
  opened: [],
  /** Whether the user closes the sheet without sharing. */
  dismiss: false,

  reset: () => Object.assign(shareSheet, { opened: [], dismiss: false }),
};

shareSheet.library = {
  __esModule: true,
  default: {
    async open({ url, urls, type, failOnCancel = true }) {
      // The library does not look whether the files are there.
      const files = (urls ?? [url]).map(disk.resolveUrl);
      shareSheet.opened.push({ files, type, asSeveral: urls !== undefined });
      if (shareSheet.dismiss && failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: !shareSheet.dismiss, message: '' };
    },
  },
};

module.exports = { shareSheet };
