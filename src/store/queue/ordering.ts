import uuid from 'react-native-uuid';
import { canRetry } from '../../utils/media/failure';
import { tryPlan, type ToolRequest } from '../../utils/media/tools/catalogue';
import { selectOpenDraft, type Item, type Refusal } from '../draft';
import { jobsRemoved } from '../history';
import { prefsChanged } from '../prefs';
import type { Step } from '../types';
import { isRunning, queueStarted, type Order } from './queue';

const newOrder = (parts: Pick<Order, 'video' | 'source' | 'request'>): Order => ({
  ...parts,
  id: uuid.v4(),
  status: 'queued',
  code: null,
  tookMs: 0,
});

function orderFor(item: Item, request: ToolRequest): Order | Refusal {
  if (item.status === 'refused') {
    return { name: item.name, code: item.code };
  }
  const source = item.status === 'ready' ? item.source : null;
  const refusal = source && tryPlan(source, request).refusal;
  return refusal
    ? { name: item.name, code: refusal.code }
    : newOrder({ video: item.video, source, request });
}

/**
 * Starts a queue with an order for each of the draft's usable videos, those that are still being
 * read included. Says whether it did: not while one runs, and not if nothing can be used.
 */
export const draftOrdered =
  (request: ToolRequest): Step<boolean> =>
  (dispatch, getState) => {
    const all = selectOpenDraft(getState())?.items.map(item => orderFor(item, request)) ?? [];
    const orders = all.filter(each => 'id' in each);
    if (orders.length === 0 || isRunning(getState().queue)) {
      return false;
    }
    if (request.tool === 'compress' && request.settings.preset === 'fit') {
      dispatch(prefsChanged({ limitBytes: request.settings.limitBytes }));
    }
    const refusals = all.filter(each => 'name' in each);
    const several = all.length > 1;
    dispatch(
      queueStarted({ tool: request.tool, several, orders, refusals, startedAt: Date.now() }),
    );
    return true;
  };

export const mayRetry = ({ status, code }: Order): boolean =>
  status === 'failed' && code !== null && canRetry(code);

/** Runs again what failed for a passing cause. The new jobs replace the failed rows. Says whether it did. */
export const retryQueue = (): Step<boolean> => (dispatch, getState) => {
  const { queue } = getState();
  if (queue?.status !== 'ended' || !queue.orders.some(mayRetry)) {
    return false;
  }
  const orders = queue.orders.map(order => (mayRetry(order) ? newOrder(order) : order));
  dispatch(jobsRemoved(queue.orders.filter(mayRetry).map(order => order.id)));
  dispatch(queueStarted({ ...queue, orders, startedAt: Date.now() }));
  return true;
};
