import type { AxiosAdapter } from 'axios';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { ColorScheme } from '@/src/device/appearance';
import type { InlinePickerProps } from '@/src/device/date-picker';
import type { Device } from '@/src/device/device';
import type { PickedTable } from '@/src/device/exchange';
import { dataDeviceStandIn, type DataDeviceStandIn, type Disk } from './data-device';
import { filesStandIn, type FilesStandIn } from './files';
import { locationStandIn, type LocationStandIn } from './location';
import { lockStandIn, type LockStandIn } from './lock';
import { mapsStandIn, type MapsStandIn } from './maps';
import { onlyWhileOnline } from './network';
import { notificationsStandIn, type NotificationsStandIn } from './notifications';
import { signal, type Signal } from './signal';
import { trackingStandIn, type TrackingStandIn } from './tracking';
import { readPickedText } from './typed-date';

export interface TestDevice extends Device, DataDeviceStandIn {
  dialled: string[];
  browsed: string[];
  vibrations: string[];
  /** How many callers are keeping the screen on. */
  wakeLocks: number;
  /** Android's back button, which goes to whoever took it over last. */
  pressBack(): void;
  shared: { fileName: string; content: string }[];
  tableToPick: Signal<PickedTable | null>;
  notifications: NotificationsStandIn;
  files: FilesStandIn;
  location: LocationStandIn;
  maps: MapsStandIn;
  tracking: TrackingStandIn;
  lock: LockStandIn;
}

function TypedDatePicker({ mode, onChange }: InlinePickerProps): ReactNode {
  return <TextInput aria-label="Picker" onChangeText={(typed) => onChange(readPickedText(mode, typed))} />;
}

/** A phone for tests, which records what it is asked to do. */
export function testDevice(adapter: AxiosAdapter, disk?: Disk): TestDevice {
  const scheme = signal<ColorScheme>('light');
  const backHandlers = new Set<() => void>();
  const device: TestDevice = {
    ...dataDeviceStandIn(
      onlyWhileOnline(() => device.isOnline.get(), adapter),
      disk,
    ),
    name: 'Test phone',
    region: 'UY',
    dialled: [],
    browsed: [],
    vibrations: [],
    wakeLocks: 0,
    shared: [],
    tableToPick: signal<PickedTable | null>(null),
    dial: async (phoneNumber) => void device.dialled.push(phoneNumber),
    vibrate: (feeling) => void device.vibrations.push(feeling),
    openSystemSettings: () => Promise.resolve(),
    openInBrowser: async (url) => void device.browsed.push(url),
    keepAwake() {
      device.wakeLocks += 1;
      return () => void (device.wakeLocks -= 1);
    },
    interceptBack(handler) {
      backHandlers.add(handler);
      return () => void backHandlers.delete(handler);
    },
    pressBack: () => [...backHandlers].at(-1)?.(),
    appearance: {
      current: scheme.get,
      watch: scheme.watch,
      choose: (choice) => scheme.set(choice === 'dark' ? 'dark' : 'light'),
    },
    timeZone: { hasChanged: () => false, restartInIt: () => Promise.resolve() },
    datePicker: { Inline: TypedDatePicker },
    exchange: {
      sharePdf: async (fileName, content) => void device.shared.push({ fileName, content }),
      shareCsv: async (fileName, content) => void device.shared.push({ fileName, content }),
      pickTable: async () => device.tableToPick.get(),
    },
    notifications: notificationsStandIn(),
    files: filesStandIn(),
    location: locationStandIn(),
    maps: mapsStandIn(),
    tracking: trackingStandIn(),
    lock: lockStandIn(),
  };
  return device;
}
