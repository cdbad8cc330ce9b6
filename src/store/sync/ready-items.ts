import { logOf, parentOf } from '../logs/change';
import type { OutboxItem } from './outbox-slice';

/** The items that wait for no other: not for their entry's earlier write, their parent, or their turn in an ordered log. */
export function readyItems(items: OutboxItem[]): OutboxItem[] {
  const unsentIds = new Set(items.map(({ id }) => id));
  const refusedIds = new Set(items.filter(({ refusal }) => refusal).map(({ id }) => id));
  const takenLanes = new Set<string>();

  return items.filter((item) => {
    if (refusedIds.has(item.id)) return false;
    const lane = logOf(item).isOrdered ? item.kind : item.id;
    if (takenLanes.has(lane)) return false;
    takenLanes.add(lane);
    const parent = parentOf(item.kind, item.entry);
    return !parent || !unsentIds.has(parent.id);
  });
}
