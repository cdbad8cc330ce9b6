import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import type { TextButtonProps } from '@/src/ui/TextButton';

export function CameraOffBanner({ message, instead }: { message: string; instead?: TextButtonProps }): ReactNode {
  const settings = { label: copy.common.openSettings, onPress: useDevice().openSystemSettings };
  const actions = instead ? [instead, settings] : [settings];
  return (
    <Banner tone="caution" icon={CameraOff} title={copy.files.cameraOff.title} message={message} actions={actions} />
  );
}
