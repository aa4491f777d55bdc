import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActionButton } from '../components/ActionButton';
import { JobProgress } from '../components/JobProgress';
import { Notice } from '../components/Notice';
import { Prompt } from '../components/Prompt';
import { Screen } from '../components/Screen';
import { Standstill } from '../components/Standstill';
import { Tally } from '../components/Tally';
import { Words } from '../components/Words';
import type { StackProps } from '../navigators/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { cancelRequested, jobRequested } from '../store/liveJob';
import { failureMessage } from '../utils/media/failure';
import { formatDuration } from '../utils/text/units';

const TICK_MS = 500;
/** Cancel lies where Compress and Retry did, and must not catch the second half of a double tap. */
const CANCEL_AFTER_MS = 400;

function useElapsedMs(startedAt: number | undefined): number {
  const [now, setNow] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [startedAt]);
  return Math.max(0, now - (startedAt ?? now));
}

export function ProcessingScreen({ navigation, route }: StackProps<'Processing'>) {
  const dispatch = useAppDispatch();
  const job = useAppSelector(state => state.liveJob);
  const draft = useAppSelector(state => (state.draft.status === 'ready' ? state.draft : null));
  const running = job.status === 'running' ? job : null;
  const elapsedMs = useElapsedMs(running?.startedAt);
  const [asking, setAsking] = useState(false);
  const cancel = () => dispatch(cancelRequested());

  usePreventRemove(running !== null, () => setAsking(true));

  useEffect(() => {
    if (job.status === 'cancelled') {
      navigation.goBack();
    } else if (job.status === 'done') {
      const result = { name: 'Result', params: { jobId: job.jobId } } as const;
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, result] });
    }
  }, [job, navigation]);

  if (job.status === 'failed') {
    const retry = () => dispatch(jobRequested(route.params.request));
    return (
      <Screen
        title="Not finished"
        onBack={navigation.goBack}
        footer={<ActionButton kind="main" icon="refresh" label="Retry" onPress={retry} />}
      >
        <Standstill
          fault
          icon="alert"
          text={failureMessage(job.code)}
          detail={
            job.code === 'NO_STORAGE'
              ? 'Free some space, or go back and choose a smaller size.'
              : undefined
          }
        />
      </Screen>
    );
  }

  const remainingMs = running?.remainingMs ?? null;
  return (
    <Screen
      title="Compressing"
      onBack={navigation.goBack}
      footer={
        <ActionButton
          label={running?.cancelling ? 'Cancelling…' : 'Cancel'}
          disabled={elapsedMs < CANCEL_AFTER_MS}
          busy={running?.cancelling}
          onPress={cancel}
        />
      }
    >
      <Words numberOfLines={2}>{draft?.video.name}</Words>
      {running?.restarted && (
        <Notice text="The phone stopped the work while the app was in the background, so it started again. Keep the app open." />
      )}
      <JobProgress
        fraction={running?.fraction ?? Number(job.status === 'done')}
        posterUrl={draft?.posterUrl ?? null}
      />
      <Tally
        items={[
          { caption: 'Elapsed', figure: formatDuration(elapsedMs) },
          {
            caption: 'Remaining',
            figure: remainingMs === null ? '–' : formatDuration(remainingMs),
          },
        ]}
      />
      {asking && running && (
        <Prompt
          title="Stop compressing?"
          text="The work so far is lost. Your original is untouched."
          actions={[{ label: 'Stop', kind: 'danger', onPress: cancel }]}
          dismissLabel="Keep going"
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
