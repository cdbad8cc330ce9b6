import { MAX_NOTE_LENGTH } from '@halewise/core/ambulance/request';
import { text } from '@halewise/core/contracts/fields';
import { phoneNumber } from '@halewise/core/contracts/phone-number';
import type { Point } from '@halewise/core/geo/point';
import { shorten } from '@halewise/core/text/shorten';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useRequestAmbulanceMutation } from '@/src/api/ambulance';
import { joinDetails } from '@/src/i18n/format';
import { useLocalValue } from '@/src/store/hooks';
import { defineLocalValue } from '@/src/store/local-values';
import { useNewId } from '@/src/store/logs/hooks';
import { useSubmit } from '@/src/ui/form/use-submit';
import { useEmergencyCard } from '../card/use-emergency-card';
import { followedRequest } from '../followed-request';
import { lastSent } from '../last-sent';

const lastCallBackNumber = defineLocalValue('callBackNumber', z.string(), '');

const requestForm = z.object({
  note: text(MAX_NOTE_LENGTH),
  callBackNumber: z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(phoneNumber.optional()),
  sendsCard: z.boolean(),
});

export interface RequestDraft {
  form: UseFormReturn<z.input<typeof requestForm>, unknown, z.output<typeof requestForm>>;
  send(): void;
  isSending: boolean;
  /** Why the last attempt did not get through. */
  error: unknown;
  sentId: string | undefined;
}

/** Starts from what `ambulanceLink` put in the screen's address. A warning about the pin joins the note. */
export function useRequestForm(point: Point | null, pinWarning: string | null): RequestDraft {
  const linked = useLocalSearchParams<{ reason?: string; card?: string }>();
  const id = useNewId();
  const card = useEmergencyCard();
  const [lastNumber, rememberNumber] = useLocalValue(lastCallBackNumber);
  const [, follow] = useLocalValue(followedRequest);
  const [, rememberSent] = useLocalValue(lastSent);
  const [requestAmbulance, { data, error, isLoading }] = useRequestAmbulanceMutation();
  const form = useForm({
    resolver: zodResolver(requestForm),
    defaultValues: {
      note: shorten(linked.reason ?? '', MAX_NOTE_LENGTH),
      callBackNumber: lastNumber,
      sendsCard: linked.card !== 'none',
    },
  });

  const send = useSubmit(form, async ({ note, callBackNumber, sendsCard }) => {
    if (!point) return;
    rememberNumber(callBackNumber ?? '');
    rememberSent({ id, note, sendsCard, isPinRough: pinWarning !== null });
    const sent = await requestAmbulance({
      id,
      ...point,
      note: shorten(joinDetails(note, pinWarning), MAX_NOTE_LENGTH),
      callBackNumber,
      card: sendsCard ? card : undefined,
    }).unwrap();
    follow(sent.id);
  });
  return { form, send, isSending: isLoading, error, sentId: data?.id };
}
