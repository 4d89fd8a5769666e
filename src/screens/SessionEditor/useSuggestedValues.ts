import { useEffect, useEffectEvent, useRef } from 'react';
import { createSessionDraft, listValidPrescriptions, type TherapySession } from '../../diary';
import { toSessionValues } from '../../forms';
import { useDiary } from '../../hooks';
import type { SessionForm } from './editorSchema';

/**
 * Updates the suggested duration and prescription when the kind or the date changes.
 * A stored or entered value stays, except a prescription that is not valid on the new date.
 */
export function useSuggestedValues(
  { watch, getValues, setValue }: SessionForm,
  storedSession: TherapySession | undefined,
) {
  const diary = useDiary();
  const isChosen = useRef({ durationMin: storedSession !== undefined, prescriptionId: storedSession?.kind === 'mld' });

  const handleInput = useEffectEvent((name: string | undefined) => {
    if (name === 'durationMin' || name === 'prescriptionId') {
      isChosen.current[name] = true;
    } else if (name === 'kind' || name === 'date') {
      const { date, prescriptionId } = getValues();
      if (
        name === 'date' &&
        prescriptionId &&
        !listValidPrescriptions(diary, date).some(({ id }) => id === prescriptionId)
      ) {
        isChosen.current.prescriptionId = false;
      }
      const suggested = toSessionValues(createSessionDraft(diary, getValues()));
      for (const field of ['durationMin', 'prescriptionId'] as const) {
        if (!isChosen.current[field]) {
          setValue(field, suggested[field]);
        }
      }
    }
  });

  useEffect(() => {
    // `type` is undefined for a change made by `setValue`.
    const subscription = watch((_values, { name, type }) => type === 'change' && handleInput(name));
    return subscription.unsubscribe;
  }, [watch]);
}
