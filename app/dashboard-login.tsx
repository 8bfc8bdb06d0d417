import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { DashboardSession } from '@/api/dashboard';
import { DashboardSignIn } from '@/components/dashboard/DashboardSignIn';
import { SitePicker } from '@/components/dashboard/SitePicker';

export default function DashboardLoginScreen(): ReactElement {
  const { address } = useLocalSearchParams<{ address?: string }>();
  const [session, setSession] = useState<DashboardSession | null>(null);
  return session ? (
    <SitePicker session={session} onBack={() => setSession(null)} />
  ) : (
    <DashboardSignIn address={address} onSignedIn={setSession} />
  );
}
