import { createAction } from '@reduxjs/toolkit';

/** The person has gone from this phone. Every slice forgets what was theirs. */
export const wiped = createAction('wiped');
