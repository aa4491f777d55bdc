import { isReady, type Item, type ReadyItem } from '../../store/draft';
import { estimatedBytes } from '../../utils/media/plan/estimate';
import type { Plan } from '../../utils/media/plan/plan';
import type { Facts } from '../../utils/media/source/facts';
import { tryPlan, type Planned, type ToolRequest } from '../../utils/media/tools/catalogue';

const planned = new WeakMap<Facts, Map<string, Planned>>();

/** Remembered for as long as the facts are, so that reading the 200th video plans no other again. */
export function planFor(source: Facts, request: ToolRequest): Planned {
  const known = planned.get(source) ?? new Map<string, Planned>();
  const key = JSON.stringify(request);
  const result = known.get(key) ?? tryPlan(source, request);
  planned.set(source, known.set(key, result));
  return result;
}

/** What a request would make of the videos that have been read. */
export interface Outlook {
  plans: Plan[];
  beforeBytes: number;
  afterBytes: number;
  stillReading: number;
}

export function outlookFor(items: readonly Item[], request: ToolRequest): Outlook {
  const plans = items.filter(isReady).flatMap(item => planFor(item.source, request).plan ?? []);
  return {
    plans,
    beforeBytes: plans.reduce((sum, plan) => sum + plan.source.sizeBytes, 0),
    afterBytes: plans.reduce((sum, plan) => sum + estimatedBytes(plan), 0),
    stillReading: items.filter(item => item.status === 'reading').length,
  };
}

/** The video of a form that has just one. */
export function onlyVideo([first, ...others]: readonly Item[]): ReadyItem | null {
  return first && others.length === 0 && isReady(first) ? first : null;
}
