import { z } from 'zod';

// Phones wrap a copied number in invisible direction marks, and write it with typographic spaces and dashes.
const asPlainText = (typed: string): string =>
  typed
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

/** Three to fifteen digits, kept with the spaces, dashes and brackets that they were typed with. */
export const phoneNumber = z
  .string({ error: 'Enter a phone number.' })
  .overwrite(asPlainText)
  .max(30, { error: 'That is too long for a phone number.', abort: true })
  .regex(/^\(?\+?([ ()./-]*\d){3,15}\)?$/, 'Enter a phone number, such as +598 2400 1234.');
