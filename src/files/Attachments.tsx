import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useDevice } from '@/src/device/context';
import type { PickedFile } from '@/src/device/files';
import { copy } from '@/src/i18n/copy';
import { Banner } from '@/src/ui/Banner';
import { Labelled } from '@/src/ui/form/field';
import { Grid } from '@/src/ui/Grid';
import { Icon } from '@/src/ui/Icon';
import { Tile } from '@/src/ui/Tile';
import { CameraOffBanner } from './CameraOffBanner';
import { FileTile, nameOf } from './Thumbnail';
import type { Attaching } from './use-attaching';

const words = copy.files;

/** Drawn small, so that the thumbnail shows, inside a target the size of a thumb. */
function CornerCross({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-70"
    >
      <View className="rounded-full border border-white bg-black p-1.5">
        <Icon icon={X} color="white" size={14} />
      </View>
    </Pressable>
  );
}

export function Attachments({ files, refusals, isBusy, add, remove }: Attaching): ReactNode {
  const { pickers } = useDevice().files;
  const [isCameraOff, setIsCameraOff] = useState(false);
  const addFiles = (): void => add(() => pickers.files({ types: ['image/*', 'application/pdf'], multiple: true }));

  async function takePhoto(): Promise<PickedFile[]> {
    const isAllowed = await pickers.mayUseCamera();
    setIsCameraOff(!isAllowed);
    return isAllowed ? pickers.camera() : [];
  }

  return (
    <Labelled label={words.label} hint={isBusy ? words.preparing : words.limits}>
      {files.length > 0 && (
        <Grid columns={3}>
          {files.map((file) => (
            <View key={file.key}>
              <FileTile file={file} />
              {!isBusy && <CornerCross label={words.remove(nameOf(file))} onPress={() => remove(file)} />}
            </View>
          ))}
        </Grid>
      )}
      {/* Above the tiles, since a small screen may end just below the one that was tapped. */}
      {refusals.length > 0 && <Banner tone="danger" title={words.notAdded} message={refusals.join('\n')} />}
      {isCameraOff && (
        <CameraOffBanner
          message={words.cameraOff.message}
          instead={{ label: words.cameraOff.action, onPress: addFiles }}
        />
      )}
      <Grid columns={3}>
        <Tile icon={Camera} tone="accent" label={words.sources.camera} onPress={() => add(takePhoto)} />
        <Tile icon={Images} tone="violet" label={words.sources.gallery} onPress={() => add(pickers.gallery)} />
        <Tile icon={FolderOpen} tone="blue" label={words.sources.files} onPress={addFiles} />
      </Grid>
    </Labelled>
  );
}
