import { useMemo, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { countryChoices, guessPlace, zoneChoices, zoneWithin } from '@/domain/places';
import type { SiteDetails } from '@/types/site';
import { FormField } from './FormField';
import { PickerField } from './PickerField';

/** A new site's first values, from the phone's clock. */
export const guessSiteDetails = (): SiteDetails => ({
  name: '',
  ...guessPlace(Intl.DateTimeFormat().resolvedOptions()),
});

interface Props {
  /** From `useForm<SiteDetails>({ resolver: zodResolver(siteDetailsSchema) })`. */
  form: UseFormReturn<SiteDetails>;
  /** For a dashboard, which names its own sites. */
  withoutName?: boolean;
  /** A dashboard sets its devices' country itself. */
  onDashboard?: boolean;
  tall?: boolean;
}

export function SiteDetailsFields({ form: { control }, withoutName, onDashboard, tall }: Props): ReactElement {
  const { field: country, fieldState: countryState } = useController({ control, name: 'country' });
  const { field: zone, fieldState: zoneState } = useController({ control, name: 'timeZone' });
  const countries = useMemo(() => countryChoices(), []);
  const zones = useMemo(() => zoneChoices(country.value, zone.value), [country.value, zone.value]);

  function moveTo(code: string): void {
    country.onChange(code);
    zone.onChange(zoneWithin(code, zone.value));
  }

  return (
    <>
      {!withoutName && (
        <FormField
          control={control}
          name="name"
          label="Site name"
          placeholder="Such as Corner Bakery"
          autoCapitalize="words"
          tall={tall}
        />
      )}
      <PickerField
        label="Country"
        hint={onDashboard ? undefined : 'Sets which Wi-Fi channels are legal.'}
        options={countries}
        value={country.value}
        onChange={moveTo}
        error={countryState.error?.message}
      />
      <PickerField
        label="Time zone"
        hint="Guest time limits and alerts follow this clock."
        options={zones}
        value={zone.value}
        onChange={zone.onChange}
        error={zoneState.error?.message}
      />
    </>
  );
}
