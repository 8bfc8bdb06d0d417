import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { reviewChange } from '@/store/changeFlow';
import type { SiteChange } from '@/types/config';

interface FormChange {
  propose: (change: SiteChange) => Promise<void>;
  /** The change sheet has taken over, or the change was kept. */
  busy: boolean;
}

/** Sends a form's change for review. A refusal shows against its field, or else as `errors.root`. */
export function useFormChange<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onKept: () => void,
): FormChange {
  const [stage, setStage] = useState<'editing' | 'proposed' | 'kept'>('editing');
  // An effect, so that a form which the owner has already left closes nothing.
  const close = useEffectEvent(onKept);
  useEffect(() => {
    if (stage === 'kept') close();
  }, [stage]);

  const onFieldError = (field: string, message: string): void =>
    form.setError(field in form.getValues() ? (field as FieldPath<Values>) : 'root', { message });

  async function propose(change: SiteChange): Promise<void> {
    setStage('proposed');
    setStage((await reviewChange(change, { onFieldError })) ? 'kept' : 'editing');
  }

  return { propose, busy: stage !== 'editing' };
}
