import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { copySite, ShownSite } from '@/store/openSite';

/** Wraps a screen, so that polls do not redraw it behind another screen or tab. It catches up before it shows again. */
export function StillWhileHidden({ children }: { children: ReactNode }): ReactElement {
  const [{ copy, follow }] = useState(copySite);
  const focused = useIsFocused();
  useLayoutEffect(() => (focused ? follow() : undefined), [focused, follow]);
  return <ShownSite value={copy}>{children}</ShownSite>;
}
