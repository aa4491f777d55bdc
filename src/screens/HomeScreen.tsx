import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ActionButton } from '../components/ActionButton';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Tally } from '../components/Tally';
import { ToolTile } from '../components/ToolTile';
import type { TabProps } from '../navigators/routes';
import { selectJobs, selectTotalSaved } from '../store/history';
import { useAppSelector } from '../store/hooks';
import { failureMessage } from '../utils/media/failure';
import { TOOLS } from '../utils/media/tools/catalogue';
import { formatBytes } from '../utils/text/units';
import { StorageWarning } from './StorageWarning';
import { usePicking } from './usePicking';

const ORIGIN_NAMES = { photos: 'Photos', files: 'Files' };

export function HomeScreen({ navigation }: TabProps<'Home'>) {
  const draft = useAppSelector(state => state.draft);
  const savedBytes = useAppSelector(selectTotalSaved);
  const { pick, otherOrigins } = usePicking(navigation);

  // Android may rebuild the screens while a job goes on in the background.
  const running = useAppSelector(state => selectJobs(state).find(job => job.status === 'running'));
  useFocusEffect(
    useCallback(() => {
      if (running) {
        navigation.navigate('Processing', { request: running.request });
      }
    }, [navigation, running]),
  );

  return (
    <Screen title="Video Compressor" aboveTabs>
      <Tally items={[{ caption: 'Total saved', figure: formatBytes(savedBytes) }]} />
      <StorageWarning />
      {draft.status === 'refused' && (
        <Notice fault text={failureMessage(draft.code)} detail={draft.name ?? undefined} />
      )}
      <ToolTile
        name={TOOLS.compress.label}
        promise="Make a video small enough to send. It never leaves this device."
        busy={draft.status === 'reading'}
        onPress={() => pick()}
      />
      {otherOrigins.map(origin => (
        <ActionButton
          key={origin}
          label={`Choose from ${ORIGIN_NAMES[origin]}`}
          onPress={() => pick(origin)}
        />
      ))}
    </Screen>
  );
}
