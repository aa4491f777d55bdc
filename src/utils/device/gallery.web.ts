import { share } from './share.web';
import type { Gallery } from './types';

/** A computer's gallery is its downloads folder, which needs no permission and has no settings. */
export const gallery: Gallery = {
  save: outputName => share(outputName).then(() => 'saved'),
  openSettings: async () => {},
};
