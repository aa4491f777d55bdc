import { phone } from './fakes/phone';
import { files } from '../../src/utils/device/files';
import { workshop } from '../../src/utils/device/workshop';
import { engineContract } from '../support/engineContract';

describe.each([
  ['android', file => phone.grants.give(file)],
  ['ios', file => file],
])('on %s', (os, addressOf) => {
  beforeEach(async () => {
    phone.reset({ os });
    phone.ffmpegKit.withHardware();
    workshop.failedRoutes.clear();
    await files.prepare();
  });
  engineContract(() => workshop, addressOf);
});
