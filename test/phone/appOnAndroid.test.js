import { phone } from './fakes/phone';
import { act, render } from '@testing-library/react-native';
import { plainClip } from '../support/clips';
import { played } from './fakes/hardware';
import { eventually, see, tap } from './user';

const { disk, ffmpegKit, grants, notifications, otherApps, photos, pickers, shareSheet } = phone;

let App, source;
const usersVideos = (...names) => names.map(name => disk.userFile(source, name));

beforeAll(() => {
  phone.reset({ os: 'android', version: 28 });
  source = plainClip('a.mp4', 2, '320x180');
  otherApps.share(usersVideos('First.mp4', 'Second.mp4'));
  App = require('../../App').default;
});
beforeEach(async () => {
  ffmpegKit.withHardware();
  await render(<App />);
});

/** Keeps the next encoding waiting until the returned function is called. */
function holdEncoder() {
  let letGo;
  const held = new Promise(resolve => (letGo = resolve));
  ffmpegKit.withHardware(args => held.then(() => played(args)));
  return letGo;
}

test('a share at a cold start asks which tool, and its queue ends in the background with one notification', async () => {
  await see('Which tool?');
  await see('First.mp4');
  const letGo = holdEncoder();
  await tap(/^Compress\. /);
  await tap(/Compress 2 videos/);
  await eventually(() =>
    expect(notifications.service.notification.title).toMatch(/^Compressing 1 of 2/),
  );
  await act(async () => phone.setAppState('background'));
  letGo();
  await see('2 of 2 videos ready');
  await eventually(() => expect(notifications.service).toBeNull());
  expect(notifications.serviceCalls.filter(call => call !== 'update')).toEqual(['start', 'stop']);
  expect(notifications.shown.size).toBe(1);

  await act(async () => phone.setAppState('active'));
  await tap(/Save all/);
  await see('All saved');
  expect(photos.saved).toHaveLength(2);
  await tap(/Share all/);
  await eventually(() => expect(shareSheet.opened[0].files).toHaveLength(2));
  await tap('Done');
  await see('Video Compressor');
});

test('shared videos whose grant lapses in the queue are named with the cause', async () => {
  await act(async () => otherApps.share(usersVideos('Third.mp4', 'Fourth.mp4')));
  const letGo = holdEncoder();
  await tap(/^Compress\. /);
  await tap(/Compress 2 videos/);
  await see('1 of 2');
  grants.endActivity();
  letGo();
  await see('Summary');
  await see(/the app may no longer open it/);
  await see(/Fourth\.mp4/);
  await tap('Done');
});

test('picked videos outlast the activity, and access to them is given up afterwards', async () => {
  ['Fifth.mp4', 'Sixth.mp4'].forEach(name => pickers.choose(source, name));
  await tap(/^Extract MP3\. /);
  grants.endActivity();
  await tap(/2 videos/);
  await see('2 of 2 MP3s ready');
  expect(grants.lasting.size).toBe(2);
  await tap('Done');
  await eventually(() => expect(grants.lasting.size).toBe(0));
});
