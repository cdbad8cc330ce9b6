import { useSyncExternalStore, type ReactNode } from 'react';
import { LocationControls } from './LocationControls';
import { NoticeTray } from './NoticeTray';
import { isOnline } from './stand-ins/preview-device';

/** Beside the phone in a wide window: what a real phone's system would offer. */
export function PhoneControls(): ReactNode {
  const isOffline = !useSyncExternalStore(isOnline.watch, isOnline.get);
  return (
    <aside className="controls">
      <h2>This tab is one phone</h2>
      <label>
        <input type="checkbox" checked={isOffline} onChange={() => isOnline.set(isOffline)} /> Airplane mode
      </label>
      <LocationControls />
      <NoticeTray />
    </aside>
  );
}
