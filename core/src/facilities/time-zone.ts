import { z } from 'zod';

const NAME_A_ZONE = 'Name a time zone, such as America/Montevideo.';

function isKnownZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name }).format(0);
    return true;
  } catch {
    // Throwing is Intl's only way to say that it does not know a zone.
    return false;
  }
}

/** A name from the IANA database. A bare offset is refused, as it knows nothing of clock changes. */
export const timeZone = z
  .string({ error: NAME_A_ZONE })
  .trim()
  .overwrite((typed) => typed.replace(/\s+/g, '_'))
  .regex(/^[a-z][\w/+-]{1,60}$/i, { error: NAME_A_ZONE, abort: true })
  .refine(isKnownZone, NAME_A_ZONE);
