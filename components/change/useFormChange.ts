import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { reviewChange } from '@/store/changeFlow';
import type { SiteChange } from '@/types/config';

interface FormChange {
  propose: (change: SiteChange) => Promise<void>;
  /** The change sheet has taken over, or the change was kept. */
  busy: boolean;
  /** A fault in a field that this form does not show. */
  refusal: string | null;
}

/** Sends a form's change for review, and puts a refusal against its field. */
export function useFormChange<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onKept: () => void,
  shownFields = Object.keys(form.getValues()) as FieldPath<Values>[],
): FormChange {
  const [stage, setStage] = useState<'editing' | 'proposed' | 'kept'>('editing');
  const [refusal, setRefusal] = useState<string | null>(null);
  // An effect, so that a form which the owner has already left closes nothing.
  const close = useEffectEvent(onKept);
  useEffect(() => {
    if (stage === 'kept') close();
  }, [stage]);

  function onFieldError(field: string, message: string): void {
    const shown = shownFields.find((name) => name === field);
    if (shown) form.setError(shown, { message }, { shouldFocus: true });
    else setRefusal(message);
  }

  async function propose(change: SiteChange): Promise<void> {
    setRefusal(null);
    setStage('proposed');
    setStage((await reviewChange(change, { onFieldError })) ? 'kept' : 'editing');
  }

  return { propose, busy: stage !== 'editing', refusal };
}
