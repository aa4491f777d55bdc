import Share from 'react-native-share';
import { fileUrl, outputPath } from './folders';
import type { Device } from './types';

export const share: Device['share'] = async outputName => {
  await Share.open({
    url: fileUrl(outputPath(outputName)),
    type: 'video/mp4',
    failOnCancel: false,
  });
};
