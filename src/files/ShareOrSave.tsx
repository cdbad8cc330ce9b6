import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useDevice } from '@/src/device/context';
import type { OutgoingFile } from '@/src/device/files';
import { copy } from '@/src/i18n/copy';
import { Button, ButtonRow } from '@/src/ui/Button';
import { useToast } from '@/src/ui/overlay/toast';
import { useAction } from '@/src/ui/use-action';

export function ShareOrSave({ file, saveLabel }: { file: OutgoingFile; saveLabel: string }): ReactNode {
  const { files } = useDevice();
  const toast = useToast();
  const share = useAction(() => files.share(file));
  const save = useAction(async () => {
    if (await files.saveCopy(file)) toast(copy.files.saved);
  });
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        className="grow"
        icon={Share}
        label={copy.common.share}
        isBusy={share.isBusy}
        onPress={share.run}
      />
      <Button className="grow" icon={Download} label={saveLabel} isBusy={save.isBusy} onPress={save.run} />
    </ButtonRow>
  );
}
