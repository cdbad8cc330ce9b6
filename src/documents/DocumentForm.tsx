import { InputError } from '@halewise/core/contracts/input-error';
import {
  documentKind,
  documentLog,
  personalDocument,
  type DocumentFile,
  type PersonalDocument,
} from '@halewise/core/documents/document';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useToday } from '@/src/device/use-now';
import { Attachments } from '@/src/files/Attachments';
import { useAttaching } from '@/src/files/use-attaching';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { useEntry, useNewId } from '@/src/store/logs/hooks';
import type { Draft } from '@/src/store/logs/log-writer';
import { ChoiceField } from '@/src/ui/form/ChoiceField';
import { DateField } from '@/src/ui/form/DateField';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { goBack } from '@/src/ui/go-back';
import { optionsOf } from '@/src/ui/option';
import { useToast } from '@/src/ui/overlay/toast';
import { GonePage } from '@/src/ui/page/GonePage';
import { removeUnlistedFiles } from './kept-files';

const words = copy.documents;
const KINDS = optionsOf(documentKind.options, words.kinds);
const contract = personalDocument.omit({ editedAt: true });

/** Notes the files that pass through a form. When it closes, those that were not saved leave the phone. */
function useNoteFiles(): (files: DocumentFile[]) => void {
  const services = useServices();
  const [noted] = useState(() => new Set<DocumentFile>());
  useEffect(() => () => void removeUnlistedFiles(services, [...noted]), [services, noted]);
  return (files) => files.forEach((file) => noted.add(file));
}

function DocumentForm({ title, draft }: { title: string; draft: Draft<PersonalDocument> }): ReactNode {
  const { logs } = useServices();
  const toast = useToast();
  const form = useForm({ resolver: zodResolver(contract), defaultValues: draft });
  const { control } = form;
  const { field } = useController({ control, name: 'files' });
  const noteFiles = useNoteFiles();
  const attaching = useAttaching(field.value, (files) => {
    noteFiles(files);
    field.onChange(files);
  });

  async function save(document: Draft<PersonalDocument>): Promise<void> {
    if (attaching.isBusy) throw new InputError({ root: words.stillPreparing });
    await logs.save(documentLog, document);
    toast(words.saved);
    goBack();
  }

  const { fields } = words;
  const { optional } = copy.common;
  return (
    <FormPage title={title} form={form} submitLabel={words.save} onSubmit={save}>
      <TextField control={control} name="title" label={fields.title} placeholder={fields.titleExample} />
      <ChoiceField control={control} name="kind" label={fields.kind} options={KINDS} />
      <Attachments {...attaching} />
      <DateField control={control} name="date" label={fields.date} />
      <TextField
        control={control}
        name="doctorName"
        label={fields.doctor}
        placeholder={optional}
        autoCapitalize="words"
      />
      <TextField control={control} name="notes" label={fields.notes} placeholder={optional} multiline />
    </FormPage>
  );
}

export function NewDocumentScreen(): ReactNode {
  const blank = { id: useNewId(), date: useToday(), title: '', doctorName: '', notes: '', files: [] };
  return <DocumentForm title={words.add} draft={{ ...blank, kind: 'prescription' }} />;
}

export function EditDocumentScreen(): ReactNode {
  const document = useEntry(documentLog, useLocalSearchParams<{ id: string }>().id);
  return document ? <DocumentForm title={words.edit} draft={document} /> : <GonePage />;
}
