import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { STACK_PRIORITY_MAX, STACK_UNITS_MAX } from '@/constants/limits';
import { reportError } from '@/platform/log';
import { useSiteApi } from '@/store/openSite';
import { isSiteError } from '@/types/errors';
import { stackEditSchema } from '@/types/stack';
import { Button } from '@/components/controls/Button';
import { FormField } from '@/components/fields/FormField';
import { FormSheet } from '@/components/overlays/FormSheet';
import { Notice } from '@/components/states/Notice';
import type { DrawnMember } from './memberWords';

const typedNumber = z.string().transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN));
const formSchema = z.object({
  unit: typedNumber.pipe(stackEditSchema.shape.unit),
  priority: typedNumber.pipe(stackEditSchema.shape.priority),
});

interface Props {
  member: DrawnMember;
  /** With what happens next, after a save. */
  onClose: (outcome?: string) => void;
}

export function MemberSheet({ member, onClose }: Props): ReactElement {
  const api = useSiteApi();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { unit: String(member.pendingUnit ?? member.unit), priority: String(member.priority) },
  });
  const { errors, isDirty, isSubmitting } = formState;

  const save = handleSubmit((edit) =>
    api.setStackMember(member.deviceId, member.serial, edit).then(onClose, (error: unknown) => {
      const field = formSchema.keyof().safeParse(isSiteError(error) && error.field).data;
      setError(field ?? 'root', { message: reportError('changing a stack member', error) });
    }),
  );

  return (
    <FormSheet
      dirty={isDirty}
      visible
      title={`Unit ${member.unit}`}
      onClose={() => onClose()}
      footer={
        <Button
          large
          label="Save"
          onPress={save}
          busy={isSubmitting}
          disabled={!isDirty || Boolean(errors.unit ?? errors.priority)}
        />
      }
    >
      <FormField
        control={control}
        name="priority"
        label="Priority"
        hint={`0 to ${STACK_PRIORITY_MAX}. The highest becomes the active switch at the next restart.`}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="unit"
        label="Unit number"
        hint={`1 to ${STACK_UNITS_MAX}. It changes at the next restart, and port settings stay with the old number.`}
        inputMode="numeric"
      />
      <Notice tone="danger" message={errors.root?.message} />
    </FormSheet>
  );
}
