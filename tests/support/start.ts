/** Where the clock stands at the start of each API test, and of each run of the phone tests. */
export const START = '2027-01-07T10:00:00.000Z';
