import { documentLog } from '@halewise/core/documents/document';
import { router, useLocalSearchParams } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { FileTile, nameOf } from '@/src/files/Thumbnail';
import { copy } from '@/src/i18n/copy';
import { formatDate } from '@/src/i18n/format';
import { useServices } from '@/src/store/hooks';
import { useEntry, useIsUnsent } from '@/src/store/logs/hooks';
import { Button } from '@/src/ui/Button';
import { Card, Rows } from '@/src/ui/Card';
import { Grid } from '@/src/ui/Grid';
import { Hint } from '@/src/ui/Hint';
import { useToast } from '@/src/ui/overlay/toast';
import { useConfirm } from '@/src/ui/overlay/use-confirm';
import { GonePage } from '@/src/ui/page/GonePage';
import { Page } from '@/src/ui/page/Page';
import { RoundButton } from '@/src/ui/RoundButton';
import { Row } from '@/src/ui/Row';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Text } from '@/src/ui/Text';
import { useAction } from '@/src/ui/use-action';
import { useUntilDeleted } from '@/src/ui/use-until-deleted';
import { UploadMeter } from './UploadMeter';

const words = copy.documents;

export function DocumentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useUntilDeleted(useEntry(documentLog, id));
  const isUnsent = useIsUnsent(id);
  const { logs } = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  const remove = useAction(async () => {
    if (!(await confirm(words.deleteQuestion))) return;
    await logs.remove(documentLog, id);
    toast(words.deleted);
  });
  if (!document) return <GonePage />;

  const { kind, title, date, doctorName, notes, files } = document;
  const edit = (): void => router.push(`/documents/${id}/edit`);
  return (
    <Page
      overline={words.kinds[kind]}
      title={title}
      actions={<RoundButton icon={Pencil} label={words.edit} onPress={edit} />}
    >
      {isUnsent && <Hint>{words.unsent}</Hint>}
      {isUnsent && <UploadMeter documentId={id} />}
      <Rows>
        <Row icon={Calendar} title={formatDate(date)} detail={words.fields.date} />
        {doctorName ? <Row icon={Stethoscope} title={doctorName} detail={words.fields.doctor} /> : null}
        {files.length === 0 && <Row icon={Paperclip} tone="blue" title={words.noFiles} onPress={edit} />}
      </Rows>
      {files.length > 0 && (
        <>
          <SectionLabel title={words.fileCount(files.length)} />
          <Grid columns={3}>
            {files.map((file) => (
              <Pressable
                key={file.key}
                role="button"
                aria-label={copy.files.open(nameOf(file))}
                onPress={() => router.push(`/documents/${id}/files?fileKey=${file.key}`)}
                className="active:opacity-70"
              >
                <FileTile file={file} />
              </Pressable>
            ))}
          </Grid>
        </>
      )}
      {notes ? (
        <>
          <SectionLabel title={words.fields.notes} />
          <Card>
            <Text color="ink" selectable>
              {notes}
            </Text>
          </Card>
        </>
      ) : null}
      <Button variant="destructive" icon={Trash} label={words.delete} onPress={remove.run} />
    </Page>
  );
}
