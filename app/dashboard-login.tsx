import { useState, type ReactElement } from 'react';
import type { DashboardSession } from '@/api/dashboard';
import { DashboardSignIn } from '@/components/dashboard/DashboardSignIn';
import { SitePicker } from '@/components/dashboard/SitePicker';

export default function DashboardLoginScreen(): ReactElement {
  const [session, setSession] = useState<DashboardSession | null>(null);
  return session ? (
    <SitePicker session={session} onBack={() => setSession(null)} />
  ) : (
    <DashboardSignIn onSignedIn={setSession} />
  );
}
