import type { Log, LogEntry } from '@halewise/core/logs/log';
import { useLocalSearchParams } from 'expo-router';
import { useServices } from '@/src/store/hooks';
import { useEntry, useNewId } from '@/src/store/logs/hooks';
import type { Deletion } from '@/src/ui/form/FormPage';
import { goBack } from '@/src/ui/go-back';
import type { Question } from '@/src/ui/overlay/use-confirm';
import { useLastKnown } from '@/src/ui/use-last-known';

interface EditorWords extends Record<'add' | 'edit' | 'save' | 'delete', string> {
  deleteQuestion: Question;
}

interface EntryEditor<Entry> {
  id: string;
  saved?: Entry;
  /** For its `FormPage`. */
  page: { title: string; submitLabel: string; deletion?: Deletion };
}

/** For a form that edits the entry named by `entryId` in its address, or else adds one. */
export function useEntryEditor<Entry extends LogEntry>(log: Log<Entry>, words: EditorWords): EntryEditor<Entry> {
  const { logs } = useServices();
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const saved = useLastKnown(useEntry(log, entryId));
  const newId = useNewId();
  if (!saved) return { id: newId, page: { title: words.add, submitLabel: words.save } };

  const run = (): Promise<void> => logs.remove(log, saved.id).then(goBack);
  const deletion = { label: words.delete, question: words.deleteQuestion, run };
  return { id: saved.id, saved, page: { title: words.edit, submitLabel: words.save, deletion } };
}
