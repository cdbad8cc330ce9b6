import { z } from 'zod';
import { useLocalValue } from '@/src/store/hooks';
import { defineLocalValue } from '@/src/store/local-values';

const sentRequest = z.object({
  id: z.string(),
  /** As typed, without the warning about the pin that the crew also gets. */
  note: z.string(),
  sendsCard: z.boolean(),
  /** Its coordinates would then mislead an emergency operator. */
  isPinRough: z.boolean(),
});

export const lastSent = defineLocalValue('lastSentAmbulanceRequest', sentRequest.nullable(), null);

/** How a request was made, if this phone made it. */
export function useAsSent(id: string): z.infer<typeof sentRequest> | null {
  const [sent] = useLocalValue(lastSent);
  return sent?.id === id ? sent : null;
}
