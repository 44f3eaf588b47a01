import { createContext, use, useMemo } from 'react';

import { createDateFormat } from './dates';

/** The organization's IANA time zone. */
export const TimeZoneContext = createContext('UTC');

export function useDateFormat() {
  const timeZone = use(TimeZoneContext);
  return useMemo(() => createDateFormat(timeZone), [timeZone]);
}
