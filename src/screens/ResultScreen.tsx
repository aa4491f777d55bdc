import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ActionButton } from '../components/ActionButton';
import { FileFacts } from '../components/FileFacts';
import { Preview } from '../components/Preview';
import { Prompt } from '../components/Prompt';
import { Screen } from '../components/Screen';
import { SizeBars } from '../components/SizeBars';
import { Standstill } from '../components/Standstill';
import type { StackProps, TabRoutes } from '../navigators/routes';
import type { DoneJob, Job } from '../store/format';
import { useAppDispatch, useAppSelector, useDeviceFacts } from '../store/hooks';
import { isFileMissing } from '../store/outputs';
import { removeFromList } from '../store/removal';
import { openSystemSettings, saveToGallery, shareOutput } from '../store/sending';
import { failureMessage } from '../utils/media/failure';
import { formatDuration, formatResolution } from '../utils/text/units';
import { dateOf, nameOf, statusOf } from './describeJob';
import { StorageWarning } from './StorageWarning';
import { useFreshOutputs } from './useFreshOutputs';

function SendButtons({ job }: { job: DoneJob }) {
  const dispatch = useAppDispatch();
  const saving = useAppSelector(state => state.saving.includes(job.id));
  const [denied, setDenied] = useState(false);
  return (
    <>
      <ActionButton
        kind="main"
        icon="share-variant"
        label="Share"
        onPress={() => dispatch(shareOutput(job))}
      />
      <ActionButton
        icon={job.savedToGallery ? 'check-bold' : 'tray-arrow-down'}
        label={job.savedToGallery ? 'Saved to Gallery' : 'Save to Gallery'}
        disabled={job.savedToGallery}
        busy={saving}
        onPress={async () => setDenied((await dispatch(saveToGallery(job.id))) === 'denied')}
      />
      {denied && (
        <Prompt
          title="Allow gallery access"
          text="Saving into an album needs your permission. Your video is safe in My Files meanwhile."
          actions={[
            { label: 'Open settings', kind: 'main', onPress: () => dispatch(openSystemSettings()) },
          ]}
          dismissLabel="Not now"
          onClose={() => setDenied(false)}
        />
      )}
    </>
  );
}

function whyNoFile(job: Job): string {
  if (job.status === 'done') {
    return 'This file was deleted outside the app.';
  }
  return job.status === 'failed' ? failureMessage(job.errorCode) : 'No file was made.';
}

export function ResultScreen({ navigation, route }: StackProps<'Result'>) {
  const dispatch = useAppDispatch();
  const job = useAppSelector(state => state.history[route.params.jobId]);
  const missing = useAppSelector(state => job !== undefined && isFileMissing(state, job));
  const { outputUrl, thumbnailUrl } = useDeviceFacts();
  const focused = useIsFocused();
  const leaveFor = (screen: keyof TabRoutes) => navigation.popTo('Tabs', { screen });

  useFreshOutputs();

  if (!job) {
    return null;
  }
  if (job.status !== 'done' || missing) {
    const remove = () => {
      navigation.goBack();
      dispatch(removeFromList([job]));
    };
    return (
      <Screen
        title={statusOf(job, missing)}
        onBack={navigation.goBack}
        footer={<ActionButton icon="delete-outline" label="Remove" onPress={remove} />}
      >
        <FileFacts name={nameOf(job)} facts={[dateOf(job)]} />
        <Standstill icon="file-remove-outline" text={whyNoFile(job)} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Result"
      onBack={navigation.goBack}
      corner={<ActionButton kind="plain" label="Done" onPress={() => leaveFor('Home')} />}
      footer={<SendButtons job={job} />}
    >
      <StorageWarning />
      <SizeBars before={job.sourceSizeBytes} after={job.outputSizeBytes} />
      <Preview url={outputUrl(job.outputName)} posterUrl={thumbnailUrl(job.id)} active={focused} />
      <FileFacts
        name={job.outputName}
        facts={['MP4', formatResolution(job), formatDuration(job.durationMs)]}
      />
      <ActionButton icon="folder-play" label="Open My Files" onPress={() => leaveFor('MyFiles')} />
    </Screen>
  );
}
