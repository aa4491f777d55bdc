import { files } from './files.web';
import { callHost } from './host.web';
import type { Device } from './types';

/** A computer has no share sheet, so the file is downloaded. */
export const share: Device['share'] = async outputName => {
  const href = files.outputUrl(outputName);
  // A download that fails tells the page nothing.
  await callHost('HEAD', href);
  Object.assign(document.createElement('a'), { href, download: outputName }).click();
};
