import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { PASSPHRASE_MAX, PASSPHRASE_MIN } from '@/constants/limits';
import { suggestGuestPassphrase, suggestPassphrase } from '@/domain/suggestPassphrase';
import { ports } from '@/platform/ports';
import { Button } from '@/components/controls/Button';
import { FormField } from '@/components/fields/FormField';

type Props<Values extends FieldValues, Output> = Omit<ComponentProps<typeof FormField<Values, Output>>, 'label'> & {
  /** Suggests one that a customer can type. */
  forGuests?: boolean;
};

/** It sets no maxLength: cutting a pasted password short would save one that the owner never saw. */
export function WifiPasswordField<Values extends FieldValues, Output = Values>({
  forGuests,
  startRevealed,
  ...props
}: Props<Values, Output>): ReactElement {
  const { field } = useController({ control: props.control, name: props.name });
  const [suggestions, setSuggestions] = useState(0);

  function suggest(): void {
    field.onChange((forGuests ? suggestGuestPassphrase : suggestPassphrase)(ports.crypto.randomBytes));
    setSuggestions(suggestions + 1);
  }

  return (
    <View>
      <FormField
        key={suggestions}
        label="Wi-Fi password"
        hint={`${PASSPHRASE_MIN}–${PASSPHRASE_MAX} characters.`}
        secret
        startRevealed={startRevealed || suggestions > 0}
        autoComplete="off"
        {...props}
      />
      <Button
        kind="plain"
        icon={Sparkles}
        label={forGuests ? 'Suggest an easy one' : 'Suggest a strong one'}
        onPress={suggest}
        style={styles.suggest}
      />
    </View>
  );
}

const styles = StyleSheet.create({ suggest: { alignSelf: 'flex-start', paddingHorizontal: 0, maxWidth: '100%' } });
