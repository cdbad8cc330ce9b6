import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes as the ISO text our contracts use. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
