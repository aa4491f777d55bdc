import { phone } from './fakes/phone';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { digest, plainClip } from '../support/clips';
import { until } from '../support/wait';

const { disk, ffmpegKit, photos, pickers, shareSheet } = phone;
const PATIENCE = { timeout: 60_000 };

async function tap(name) {
  const button = await screen.findByRole('button', { name }, PATIENCE);
  await act(() => fireEvent.press(button));
}
const see = text => screen.findByText(text, {}, PATIENCE);

// The store starts when App is imported, so this file has one launch, on iOS.
test('the whole app: a job that iOS interrupts, acceptance 11, Share and a rebuild', async () => {
  phone.reset({ os: 'ios' });
  const App = require('../../App').default;
  const { rerender } = await render(<App />);

  const source = plainClip('Holiday.mov');
  const before = digest(source);
  pickers.choose(source, 'Holiday.mov');
  await tap(/choose a video/i);
  await see('Holiday.mov');

  const isEncode = args => args.includes('-c:v');
  ffmpegKit.script = ({ args }) => (isEncode(args) ? { hang: 'until cancelled' } : undefined);
  await tap(/compress$/i);
  const encodes = () => ffmpegKit.running().filter(({ args }) => isEncode(args));
  await act(() => until(() => encodes().length > 0));
  expect(phone.screen.keptAwake).toBe(true);
  await act(async () => phone.setAppState('background'));
  await see(/so it started again/);
  expect(encodes()).toHaveLength(0);
  ffmpegKit.script = () => {};
  await act(async () => phone.setAppState('active'));
  await see('Result');
  expect(phone.screen.keptAwake).toBe(false);

  photos.access = 'denied';
  await tap(/save to gallery/i);
  await tap(/open settings/i);
  expect([photos.settingsOpened, photos.saved]).toEqual([1, []]);

  photos.access = 'granted';
  await tap(/save to gallery/i);
  await tap(/saved to gallery/i);
  expect(photos.saved).toMatchObject([{ album: 'Compressed' }]);

  await tap(/share/i);
  await act(() => until(() => shareSheet.opened.length === 1));
  expect(digest(source)).toBe(before);
  // The copy from Photos, its poster and the attempts are gone: an output and a thumbnail stay.
  await act(() => until(() => disk.appFiles().length === 2));

  // Screens that are rebuilt during a job find their way back to it.
  await tap(/^done$/i);
  pickers.choose(source, 'Again.mov');
  await tap(/choose a video/i);
  await see('Again.mov');
  ffmpegKit.script = ({ args }) => (isEncode(args) ? { hang: 'until cancelled' } : undefined);
  await tap(/compress$/i);
  await act(() => until(() => encodes().length > 0));
  await rerender(<App key="rebuilt" />);
  await see('Compressing');
  await see('Again.mov');
  await screen.findByRole('button', { name: 'Cancel', disabled: false }, PATIENCE);
  await tap('Cancel');
  await see('Choose a video');
  expect(encodes()).toHaveLength(0);
});
