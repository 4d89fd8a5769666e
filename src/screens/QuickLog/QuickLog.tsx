import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { DayLogForm } from './DayLogForm';

/** The route's date is only a request: a form keeps its own date until the form of another day replaces it. */
export function QuickLog({ route }: ScreenProps<'QuickLog'>) {
  const [date, setDate] = useState(route.params.date);
  return <DayLogForm key={date} date={date} requestedDate={route.params.date} onOpenDate={setDate} />;
}
