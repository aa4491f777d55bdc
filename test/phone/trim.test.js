import { phone } from './fakes/phone';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { plainClip } from '../support/clips';
import { eventually, see, tap } from './user';

const swipe = (name, actionName) =>
  act(() =>
    fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );

test("a screen reader adjusts Trim's handles, and no frame of the filmstrip outlives the form", async () => {
  phone.reset({ os: 'ios' });
  const App = require('../../App').default;
  await render(<App />);
  phone.pickers.choose(plainClip('Holiday.mov', 5, '320x180'), 'Holiday.mov');
  await tap(/^Trim\. /);
  await see('Holiday.mov');

  await swipe('Start handle', 'increment');
  await swipe('Start handle', 'increment');
  await swipe('End handle', 'decrement');
  expect(screen.getByRole('slider', { name: 'Start handle' })).toHaveAccessibilityValue({
    text: '00:00.2',
  });
  await see('Length 4.7 s');

  const strip = () => screen.getByTestId('filmstrip', { includeHiddenElements: true });
  await eventually(() => expect(strip().queryAll(({ type }) => type === 'Image')).toHaveLength(6));
  await tap('Back');
  await eventually(() => expect(phone.disk.appFiles()).toEqual([]));
});
