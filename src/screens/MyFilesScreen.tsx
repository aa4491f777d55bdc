import { memo, useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActionButton } from '../components/ActionButton';
import { JobRow } from '../components/JobRow';
import { Notice } from '../components/Notice';
import { RemovePrompt } from '../components/RemovePrompt';
import { Screen } from '../components/Screen';
import { Standstill } from '../components/Standstill';
import { Tally } from '../components/Tally';
import { RULE, useColours } from '../components/theme';
import type { TabProps } from '../navigators/routes';
import type { Job } from '../store/format';
import { selectJobs, selectTotalSaved } from '../store/history';
import { useAppDispatch, useAppSelector, useDeviceFacts } from '../store/hooks';
import { isFileMissing } from '../store/outputs';
import { deleteWithFile, removeFromList } from '../store/removal';
import { describeChange } from '../utils/text/savings';
import { TOOLS } from '../utils/media/tools/catalogue';
import { formatBytes, formatCount } from '../utils/text/units';
import { dateOf, nameOf, statusOf } from './describeJob';
import { StorageWarning } from './StorageWarning';
import { useFreshOutputs } from './useFreshOutputs';
import { usePicking } from './usePicking';

const Row = memo(({ job, onOpen }: { job: Job; onOpen(jobId: string): void }) => {
  const dispatch = useAppDispatch();
  const missing = useAppSelector(state => isFileMissing(state, job));
  const { thumbnailUrl } = useDeviceFacts();
  const [removing, setRemoving] = useState(false);
  const done = job.status === 'done';
  const hasFile = done && !missing;
  const before = formatBytes(job.sourceSizeBytes);
  return (
    <>
      <JobRow
        name={nameOf(job)}
        toolIcon={TOOLS[job.request.tool].icon}
        thumbnailUrl={done ? thumbnailUrl(job.id) : null}
        sizes={done ? `${before} → ${formatBytes(job.outputSizeBytes)}` : before}
        saving={hasFile ? describeChange(job.sourceSizeBytes, job.outputSizeBytes) : null}
        date={dateOf(job)}
        status={statusOf(job, missing)}
        fault={missing || job.status === 'failed'}
        onOpen={() => onOpen(job.id)}
        onRemove={() => setRemoving(true)}
      />
      {removing && (
        <RemovePrompt
          name={nameOf(job)}
          onRemove={() => dispatch(removeFromList([job]))}
          onDeleteFile={hasFile ? () => dispatch(deleteWithFile(job)) : undefined}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
});

function Header() {
  const count = useAppSelector(state => selectJobs(state).length);
  const savedBytes = useAppSelector(selectTotalSaved);
  const { onSurface } = useColours();
  const damagedJobs = useAppSelector(state => state.health.damagedJobs);
  return (
    <View style={[styles.header, { borderColor: onSurface }]}>
      <Tally
        items={[
          { caption: 'Total saved', figure: formatBytes(savedBytes) },
          { caption: 'Videos', figure: String(count) },
        ]}
      />
      <StorageWarning />
      {damagedJobs > 0 && (
        <Notice text={`${formatCount(damagedJobs, 'row')} can't be read. Nothing was deleted.`} />
      )}
    </View>
  );
}

export function MyFilesScreen({ navigation }: TabProps<'MyFiles'>) {
  const jobs = useAppSelector(selectJobs);
  const readFailed = useAppSelector(state => state.health.readFailed);
  const open = useCallback(
    (jobId: string) => navigation.navigate('Result', { jobId }),
    [navigation],
  );

  useFreshOutputs();

  const { pick } = usePicking(navigation);

  return (
    <Screen title="My Files" aboveTabs ownScrolling>
      <FlatList
        data={jobs}
        keyExtractor={job => job.id}
        renderItem={({ item }) => <Row job={item} onOpen={open} />}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListHeaderComponent={Header}
        ListEmptyComponent={
          readFailed ? undefined : (
            <Standstill icon="folder-play-outline" text="No files yet — pick a video to start.">
              <ActionButton kind="main" label="Choose a video" onPress={() => pick()} />
            </Standstill>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  header: { gap: 8, marginHorizontal: 16, paddingBottom: 12, borderBottomWidth: RULE },
});
