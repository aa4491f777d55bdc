import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../components/ActionButton';
import { CustomControls } from '../components/CustomControls';
import { Estimate } from '../components/Estimate';
import { FileFacts } from '../components/FileFacts';
import { Notice } from '../components/Notice';
import { PresetChips } from '../components/PresetChips';
import { Preview } from '../components/Preview';
import { Screen } from '../components/Screen';
import { SettingRow } from '../components/SettingRow';
import type { StackProps } from '../navigators/routes';
import { closeDraft } from '../store/draft';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { jobRequested } from '../store/liveJob';
import { planCompress } from '../utils/media/tools/compress';
import { estimatedBytes } from '../utils/media/plan/estimate';
import { failureMessage } from '../utils/media/failure';
import { pictureNotices, sizeNotices } from '../utils/text/notices';
import {
  PRESETS,
  settingsFor,
  type CompressSettings,
  type Preset,
} from '../utils/media/tools/presets';
import { shortSide } from '../utils/media/source/facts';
import { TOOLS } from '../utils/media/tools/catalogue';
import { formatBytes, formatDuration, formatResolution } from '../utils/text/units';

const notice = (text: string) => <Notice key={text} text={text} />;

export function CompressSettingsScreen({ navigation }: StackProps<'CompressSettings'>) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.draft);
  const defaultPreset = useAppSelector(state => state.prefs.defaultPreset);
  const [settings, setSettings] = useState(() => settingsFor(defaultPreset));
  const focused = useIsFocused();

  const uri = draft.status === 'ready' ? draft.video.uri : undefined;
  useEffect(
    () => () => {
      dispatch(closeDraft(uri));
    },
    [dispatch, uri],
  );

  if (draft.status !== 'ready') {
    return null;
  }
  const { video, source, posterUrl } = draft;
  const { picture } = source.video;
  const hasSound = source.audio !== null || source.soundUnreadable;
  const needsMute = source.soundUnreadable && !settings.mute;
  const planFor = (preset: Preset) =>
    planCompress(source, { ...settings, preset, mute: settings.mute || needsMute });
  const plan = planFor(settings.preset);
  const change = (changes: Partial<CompressSettings>) => setSettings({ ...settings, ...changes });

  function captionOf(preset: Preset) {
    const its = planFor(preset);
    return preset === 'custom' && settings.preset !== 'custom'
      ? 'Set it yourself'
      : `${formatResolution(its.video)} · ${formatBytes(estimatedBytes(its))}`;
  }

  function start() {
    const request = { tool: 'compress', settings } as const;
    dispatch(jobRequested(request));
    navigation.navigate('Processing', { request });
  }

  return (
    <Screen
      title={TOOLS.compress.label}
      onBack={navigation.goBack}
      followEnd={settings.preset === 'custom'}
      footer={
        <>
          {sizeNotices(plan).map(notice)}
          <Estimate sourceBytes={source.sizeBytes} bytes={estimatedBytes(plan)} size={plan.video} />
          <ActionButton
            kind="main"
            icon={TOOLS.compress.icon}
            label={TOOLS.compress.label}
            disabled={needsMute}
            onPress={start}
          />
        </>
      }
    >
      <Preview url={video.previewUrl} posterUrl={posterUrl} active={focused} />
      <FileFacts
        name={video.name}
        facts={[
          formatBytes(source.sizeBytes),
          formatDuration(source.durationMs),
          `${picture.width} × ${picture.height}`,
        ]}
      />
      {needsMute && <Notice fault text={failureMessage('SOUND_UNREADABLE')} />}
      {pictureNotices(plan).map(notice)}
      <PresetChips
        label="Preset"
        presets={PRESETS}
        chosen={settings.preset}
        captionOf={captionOf}
        onChoose={preset => change({ preset })}
      />
      <View>
        {settings.preset === 'custom' && (
          <CustomControls
            settings={settings}
            sourceShortSide={shortSide(picture)}
            onChange={change}
          />
        )}
        <SettingRow
          title="Mute"
          caption={hasSound ? 'Leave the sound out' : 'This video has no sound'}
          control={settings.mute}
          disabled={!hasSound}
          onPress={() => change({ mute: !settings.mute })}
        />
      </View>
    </Screen>
  );
}
