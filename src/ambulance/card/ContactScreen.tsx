import { emergencyContact, emergencyContactLog, type EmergencyContact } from '@halewise/core/ambulance/emergency-card';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { copy } from '@/src/i18n/copy';
import { useServices } from '@/src/store/hooks';
import { FormPage } from '@/src/ui/form/FormPage';
import { TextField } from '@/src/ui/form/TextField';
import { goBack } from '@/src/ui/go-back';
import { useEmergencyContact } from './use-emergency-card';

const words = copy.ambulance.contact;

export function ContactScreen(): ReactNode {
  const { logs } = useServices();
  const saved = useEmergencyContact();
  const form = useForm({
    resolver: zodResolver(emergencyContact),
    defaultValues: saved ?? { name: '', relation: '', phone: '' },
  });

  async function save(contact: EmergencyContact | null): Promise<void> {
    await logs.save(emergencyContactLog, { id: logs.idFor(emergencyContactLog, 'own'), contact });
    goBack();
  }

  return (
    <FormPage
      title={words.title}
      subtitle={words.subtitle}
      form={form}
      submitLabel={words.save}
      onSubmit={save}
      deletion={saved ? { label: words.remove, question: words.removeQuestion, run: () => save(null) } : undefined}
    >
      <TextField control={form.control} name="name" label={words.name} autoCapitalize="words" />
      <TextField control={form.control} name="phone" label={words.phone} inputMode="tel" />
      <TextField
        control={form.control}
        name="relation"
        label={words.relation}
        placeholder={words.relationPlaceholder}
      />
    </FormPage>
  );
}
