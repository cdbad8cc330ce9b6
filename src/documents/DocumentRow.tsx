import type { PersonalDocument } from '@halewise/core/documents/document';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { isPhoto, Thumbnail } from '@/src/files/Thumbnail';
import { copy } from '@/src/i18n/copy';
import { formatDate, joinDetails } from '@/src/i18n/format';
import { useIsUnsent } from '@/src/store/logs/hooks';
import { TintedIcon } from '@/src/ui/Icon';
import { Row } from '@/src/ui/Row';
import { UploadMeter } from './UploadMeter';

const words = copy.documents;
const LOOKS = {
  prescription: { icon: Pill, tone: 'violet' },
  history: { icon: ClipboardList, tone: 'accent' },
  other: { icon: FileText, tone: 'blue' },
} as const;

export function DocumentRow({ document }: { document: PersonalDocument }): ReactNode {
  const { id, title, kind, date, doctorName, files } = document;
  const isUnsent = useIsUnsent(id);
  const photo = files.find(isPhoto);
  return (
    <Row
      leading={photo ? <Thumbnail photo={photo} className="h-11 w-11" /> : <TintedIcon {...LOOKS[kind]} />}
      title={title}
      detail={joinDetails(
        doctorName || words.kinds[kind],
        formatDate(date, 'short'),
        isUnsent ? copy.common.waitingToSync : files.length > 0 && words.fileCount(files.length),
      )}
      onPress={() => router.push(`/documents/${id}`)}
    >
      {isUnsent && <UploadMeter documentId={id} />}
    </Row>
  );
}
