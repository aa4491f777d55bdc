import { estimatedBytes, willSuffer } from '../media/plan/estimate';
import { dropsFrames, type Plan } from '../media/plan/plan';
import { shortSide, type Facts } from '../media/source/facts';
import type { Tool } from '../media/tools/catalogue';
import { MAX_SAVING_PCT } from '../media/tools/compress';
import { formatLength } from './units';

/** `kind` lets a form put the way out beside the words. */
export interface PlanNotice {
  kind: 'change' | 'tracks' | 'size' | 'tenth' | 'poor';
  text: string;
}

export const ALREADY_SMALL = 'This video is already small. You get a copy without its location.';
export const OVER_ESTIMATE =
  "This is larger than estimated: it couldn't be made smaller and still look right.";

const notices = (kind: PlanNotice['kind'], ...texts: (string | false | null)[]): PlanNotice[] =>
  texts.filter(text => typeof text === 'string').map(text => ({ kind, text }));

/** What a plan does that the user did not ask for. */
function changes({ video, audio, source, span }: Plan): PlanNotice[] {
  const encoded = video && !video.mayCopy ? video : null;
  return notices(
    'change',
    source.unfinished &&
      !span &&
      `This recording was cut off. It is taken up to its last whole frame, at ${formatLength(source.durationMs)}.`,
    encoded?.from.picture.hdr
      ? 'This HDR video becomes standard colour, which every screen can show.'
      : null,
    encoded &&
      dropsFrames(encoded) &&
      `The frame rate becomes ${Math.round(encoded.to.frameRate)} frames a second.`,
    audio &&
      !audio.mayCopy &&
      audio.from.some(track => track.channels > 2) &&
      `Surround sound becomes ${audio.to.channels === 1 ? 'mono' : 'stereo'}.`,
  );
}

function tracks({ sounds }: Facts, { audio }: Plan): PlanNotice[] {
  const numbers = audio?.from.map(track => track.number) ?? [];
  const used =
    numbers.length > 1
      ? `Tracks ${numbers.join(' and ')} are mixed.`
      : `Only track ${numbers[0]} is kept.`;
  return notices(
    'tracks',
    audio && sounds.length > 1 && `This video has ${sounds.length} sound tracks. ${used}`,
  );
}

function sizes(plan: Plan): PlanNotice[] {
  const { video, source, limitBytes } = plan;
  if (!video || video.mayCopy) {
    return notices(
      'size',
      limitBytes === null
        ? ALREADY_SMALL
        : 'This video fits already. You get a copy without its location.',
    );
  }
  if (limitBytes !== null) {
    const tiny = shortSide(video.to) < Math.min(360, shortSide(video.from.picture) - 2);
    return notices(
      'poor',
      (tiny || willSuffer(plan)) &&
        'The picture will be poor at this size. A shorter part would look better.',
    );
  }
  const little = estimatedBytes(plan) > source.sizeBytes * 0.9;
  const suffers = willSuffer(plan);
  return [
    ...notices(
      'size',
      estimatedBytes(plan) > source.sizeBytes
        ? 'These settings make the file larger.'
        : little && 'There is little to save with these settings.',
      video.raisedFor === 'picture' &&
        !little &&
        !suffers &&
        'This saves less than usual, to keep the picture clear.',
    ),
    ...notices(
      'tenth',
      video.raisedFor === 'tenth' &&
        `Presets and Custom save at most ${MAX_SAVING_PCT}%. To go smaller, use Fit under.`,
    ),
    ...notices(
      'poor',
      suffers && 'This video is already so compressed that the picture will visibly suffer.',
    ),
  ];
}

/** All that the user should know before the start. */
export const planNotices = (tool: Tool, facts: Facts, plan: Plan): PlanNotice[] => [
  ...changes(plan),
  ...tracks(facts, plan),
  ...(tool === 'compress' ? sizes(plan) : []),
];
