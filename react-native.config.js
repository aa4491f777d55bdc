const { existsSync } = require('node:fs');
const path = require('node:path');

// FFmpegKitNext is not on npm. docs/phone.md says how it gets here.
const ffmpegKit = path.join(__dirname, 'vendor', 'ffmpeg-kit-next-react-native');

module.exports = {
  dependencies: {
    ...(existsSync(ffmpegKit) && { 'ffmpeg-kit-next-react-native': { root: ffmpegKit } }),
    // Only iOS picks with it. On Android it would copy each video three times.
    'react-native-image-picker': { platforms: { android: null } },
  },
};
