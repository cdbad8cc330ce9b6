import { z } from 'zod';

export const specialty = z.enum(
  [
    'general_practice',
    'paediatrics',
    'obstetrics',
    'gynaecology',
    'cardiology',
    'respiratory',
    'gastroenterology',
    'neurology',
    'endocrinology',
    'dermatology',
    'orthopaedics',
    'rheumatology',
    'urology',
    'ear_nose_throat',
    'ophthalmology',
    'psychiatry',
    'general_surgery',
    'dentistry',
  ],
  { error: 'Choose a specialty.' },
);
export type Specialty = z.infer<typeof specialty>;
