import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Output> extends Omit<FieldProps, 'value' | 'onChangeText' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A Field bound to one text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output = Values>(props: Props<Values, Output>): ReactElement {
  const { control, name, error, ...rest } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...rest}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? fieldState.error?.message}
    />
  );
}
