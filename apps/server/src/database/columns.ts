import { customType, timestamp } from "drizzle-orm/pg-core";

/** Text that sorts by code point, whatever the database's locale is. */
export const sortKeyColumn = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle infers row types from the builder's exact type
export const timestampColumn = () => timestamp({ withTimezone: true, precision: 3 });
