import type { TabProps } from '../navigators/routes';
import { pickVideo } from '../store/draft';
import { useAppDispatch, useDeviceFacts } from '../store/hooks';

/** Picks a video and opens its settings. Home shows the wait, and any refusal. */
export function usePicking({ navigate }: Pick<TabProps<'Home'>['navigation'], 'navigate'>) {
  const dispatch = useAppDispatch();
  const [usualOrigin = 'files', ...otherOrigins] = useDeviceFacts().origins;
  async function pick(origin = usualOrigin) {
    navigate('Home');
    if (await dispatch(pickVideo(origin))) {
      navigate('CompressSettings');
    }
  }
  return { pick, otherOrigins };
}
