import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Picked, PickedVideo } from '../utils/device/types';
import type { FailureCode } from '../utils/media/failure';
import { whyNoPicture } from '../utils/media/plan/planner';
import { withKeyframes, type Facts } from '../utils/media/source/facts';
import type { Tool, ToolRequest } from '../utils/media/tools/catalogue';
import type { RootState } from './types';

export interface Refusal {
  name: string;
  code: FailureCode;
}

/** One of the chosen files. Items keep their places, so an index can be a row's key. */
export type Item =
  | { status: 'reading'; name: string; video: PickedVideo }
  | { status: 'ready'; name: string; video: PickedVideo; source: Facts }
  | ({ status: 'refused' } & Refusal);

export type ReadyItem = Extract<Item, { status: 'ready' }>;

export interface OpenDraft {
  status: 'open';
  id: string;
  tool: Tool;
  items: Item[];
  /** The settings to start from, after "Try other settings". */
  request: ToolRequest | null;
}

/** What the user has chosen to work on. It stays open under Processing, until its form closes. */
export type Draft =
  | { status: 'none' }
  /** `chosen`: the picker is handing the files over, which may be slow. */
  | { status: 'picking'; id: string; tool: Tool; chosen: boolean }
  /** Nothing can be used. `others` are the files after the first. */
  | { status: 'refused'; code: FailureCode; name: string | null; others: Refusal[] }
  | OpenDraft;

export const itemOf = (picked: Picked): Item =>
  'code' in picked
    ? { status: 'refused', name: picked.name, code: picked.code }
    : { status: 'reading', name: picked.name, video: picked };

/** What no setting can mend. One video with no sound is let through, since its form says so. */
function refusalBy({ tool, items }: OpenDraft, source: Facts): FailureCode | null {
  if (tool !== 'audio') {
    return source.video ? null : whyNoPicture(source);
  }
  if (items.length === 1 || source.sounds.length > 0) {
    return null;
  }
  return source.soundUnreadable ? 'SOUND_UNREADABLE' : 'NO_SOUND';
}

function unlessAllRefused(draft: OpenDraft): Draft {
  const refusals = draft.items.filter(item => item.status === 'refused');
  const [first, ...others] = refusals.map(({ name, code }) => ({ name, code }));
  return first && refusals.length === draft.items.length
    ? { status: 'refused', ...first, others }
    : draft;
}

/** What came of reading a video. */
export type Reading = { uri: string } & ({ source: Facts } | { code: FailureCode });

function afterReading(draft: OpenDraft, item: Item, reading: Reading): Item {
  if (item.status !== 'reading' || item.video.uri !== reading.uri) {
    return item;
  }
  const refused = (code: FailureCode): Item => ({ status: 'refused', name: item.name, code });
  if ('code' in reading) {
    return refused(reading.code);
  }
  const code = refusalBy(draft, reading.source);
  return code ? refused(code) : { ...item, status: 'ready', source: reading.source };
}

export const draftSlice = createSlice({
  name: 'draft',
  initialState: { status: 'none' } as Draft,
  reducers: {
    draftChanged: (_, { payload }: PayloadAction<Draft>) =>
      payload.status === 'open' ? unlessAllRefused(payload) : payload,
    videoRead: (draft, { payload }: PayloadAction<Reading>) =>
      draft.status === 'open'
        ? unlessAllRefused({
            ...draft,
            items: draft.items.map(item => afterReading(draft, item, payload)),
          })
        : draft,
    keyframesRead(draft, { payload }: PayloadAction<{ uri: string; keyframesMs: number[] }>) {
      for (const item of draft.status === 'open' ? draft.items : []) {
        if (item.status === 'ready' && item.video.uri === payload.uri) {
          item.source = withKeyframes(item.source, payload.keyframesMs);
        }
      }
    },
    /** For a form that leaves the stack. It may do so after the next pick, so it names its draft. */
    closeDraft: (draft, { payload: id }: PayloadAction<string>): Draft =>
      draft.status === 'open' && draft.id === id ? { status: 'none' } : draft,
  },
});

export const { draftChanged, videoRead, keyframesRead, closeDraft } = draftSlice.actions;

export const isReady = (item: Item): item is ReadyItem => item.status === 'ready';

/** The draft, once its form can open: one video has been read. Navigation follows its `id`. */
export const selectOpenDraft = ({ draft }: RootState): OpenDraft | null =>
  draft.status === 'open' && draft.items.some(isReady) ? draft : null;

/** The tool for which the user is waiting, while "Reading the video…" and its Cancel are shown. */
export function selectReadingFor(state: RootState): Tool | null {
  const { draft } = state;
  if (draft.status === 'picking') {
    return draft.chosen ? draft.tool : null;
  }
  return draft.status === 'open' && !selectOpenDraft(state) ? draft.tool : null;
}
