import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { toLocalDate, type LocalDate } from '../diary';
import { createRequiredContext } from './createRequiredContext';
import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';

const [TodayContext, useToday] = createRequiredContext<LocalDate>('Today');
export { useToday };

/** Provides the local date, and refreshes it at midnight and on foreground. */
export function TodayProvider({ children }: PropsWithChildren) {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useOnForeground(() => setNow(clock.getNow()));

  useEffect(() => {
    const millisecondsToMidnight = startOfDay(addDays(now, 1)).getTime() - clock.getNow().getTime();
    const timer = setTimeout(() => setNow(clock.getNow()), millisecondsToMidnight);
    return () => clearTimeout(timer);
  }, [clock, now]);

  return <TodayContext value={toLocalDate(now)}>{children}</TodayContext>;
}
