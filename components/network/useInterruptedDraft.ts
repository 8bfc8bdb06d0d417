import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSiteApi } from '@/store/openSite';
import type { NetworkDraft } from '@/types/network';
import type { NetworkFormValues } from './networkFormValues';

// In memory only, since a draft holds a Wi-Fi password.
let interrupted: { key: string; typed: Partial<NetworkFormValues> } | null = null;

/** A demand to sign in again closes every screen. What was typed comes back when the same form is next opened. */
export function useInterruptedDraft(form: UseFormReturn<NetworkFormValues, unknown, NetworkDraft>, id = 'new'): void {
  const api = useSiteApi();
  useEffect(() => {
    const key = `${api.getSite().id} ${id}`;
    if (interrupted?.key === key) {
      form.reset({ ...form.getValues(), ...interrupted.typed }, { keepDefaultValues: true });
      interrupted = null;
    }
    return () => {
      if (!api.getLastStatus().blocked) return;
      const fields = Object.entries(form.getValues());
      const typed = fields.filter(([name]) => form.getFieldState(name as keyof NetworkFormValues).isDirty);
      interrupted = { key, typed: Object.fromEntries(typed) };
    };
  }, [api, form, id]);
}
