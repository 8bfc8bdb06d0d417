import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { MAIN_VLAN, VLAN_MAX } from '@/constants/limits';
import { SECURITY_NAMES } from '@/domain/networks';
import { useSiteApi } from '@/store/openSite';
import { BANDS, type Band, type NetworkDraft, type Security } from '@/types/network';
import { Card } from '@/components/layout/Card';
import { ChoiceChips } from '@/components/controls/ChoiceChips';
import { FormField } from '@/components/fields/FormField';
import { ToggleRow } from '@/components/controls/ToggleRow';
import type { NetworkFormValues } from './networkFormValues';

const SECURITY_HINTS: Record<Security, string> = {
  wpa2: 'Works with nearly every phone, printer and card reader.',
  wpa3: 'Stronger, but older ones cannot join.',
  open: 'No password: anyone nearby can join.',
};
const SECURITY_OPTIONS = (['wpa2', 'wpa3', 'open'] as const).map((value) => ({ value, label: SECURITY_NAMES[value] }));
const BAND_OPTIONS = BANDS.map((value) => ({ value, label: `${value} GHz` }));

interface Props {
  form: UseFormReturn<NetworkFormValues, unknown, NetworkDraft>;
  /** A new network is kept apart or not by its purpose. */
  isNew: boolean;
}

/** The settings whose defaults suit most shops. */
export function NetworkOptions({ form, isNew }: Props): ReactElement {
  const { abilities } = useSiteApi();
  const { control } = form;
  const { field: security, fieldState: securityState } = useController({ control, name: 'security' });
  const { field: bands, fieldState: bandsState } = useController({ control, name: 'bands' });
  const { field: enabled } = useController({ control, name: 'enabled' });
  const { field: keptApart } = useController({ control, name: 'keptApart' });
  const isGuest = form.getValues('isGuest');

  /** Without its gateway, the VLAN that Lanward picked would lead nowhere. */
  function keepApart(on: boolean): void {
    const { keptApart: wasApart, vlan: openedVlan = '' } = form.formState.defaultValues ?? {};
    const vlan = on === wasApart ? openedVlan : on ? '' : String(MAIN_VLAN);
    keptApart.onChange(on);
    form.setValue('vlan', vlan, { shouldDirty: true, shouldValidate: true });
  }

  function pickSecurity(choice: Security): void {
    security.onChange(choice);
    void form.trigger('bands');
  }

  const toggleBand = (tapped: Band): void =>
    bands.onChange(BANDS.filter((band) => bands.value.includes(band) !== (band === tapped)));

  return (
    <Card title="Options">
      <ChoiceChips
        label="Security"
        options={SECURITY_OPTIONS}
        value={security.value}
        onPick={pickSecurity}
        hint={SECURITY_HINTS[security.value]}
        error={securityState.error?.message}
      />
      <ChoiceChips
        label="Bands"
        options={BAND_OPTIONS}
        value={bands.value}
        onPick={toggleBand}
        hint="2.4 GHz reaches further, and 5 GHz is faster. 6 GHz needs WPA3."
        error={bandsState.error?.message}
      />
      {!isGuest && !isNew && abilities.keptApart && (
        <ToggleRow
          title="Kept apart"
          caption="For tills: they reach each other and the internet, and nothing else."
          value={keptApart.value}
          onChange={keepApart}
        />
      )}
      {!isGuest && (
        <FormField
          control={control}
          name="vlan"
          label="VLAN"
          inputMode="numeric"
          placeholder={keptApart.value ? 'Automatic' : undefined}
          hint={
            keptApart.value
              ? 'Lanward picks a free one if this is empty. Type one only if your router already serves it.'
              : `Leave it at ${MAIN_VLAN}, your main network, unless your router is set up for another (up to ${VLAN_MAX}).`
          }
        />
      )}
      <ToggleRow
        title="Network is on"
        caption={isGuest ? 'Set a time limit under Access control.' : 'Turning it off keeps its settings.'}
        value={enabled.value}
        onChange={enabled.onChange}
      />
    </Card>
  );
}
