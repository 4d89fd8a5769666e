import { useEffect, useEffectEvent, useRef } from 'react';
import { createSessionDraft, type TherapySession } from '../../diary';
import { toSessionValues } from '../../forms';
import { useDiary } from '../../hooks';
import type { SessionForm } from './editorSchema';

/** Keeps the suggested duration and prescription in step with kind and date. A stored or entered value stays. */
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
