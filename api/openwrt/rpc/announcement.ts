// A prepared device serves its mDNS record as a page too, for networks and phones on which mDNS fails.
import { z } from 'zod';
import { createHttp } from '@/api/http';
import type { Ports } from '@/api/ports';
import { localUrl } from '@/domain/address';

const recordSchema = z.object({ lanward: z.object({ txt: z.array(z.string()) }) });

/** Needs no sign-in, and proves as little as mDNS does. Empty for any other host. */
export async function readAnnouncement(
  ports: Ports,
  { address, pin }: { address: string; pin: string },
  signal?: AbortSignal,
): Promise<Record<string, string>> {
  const { data } = await createHttp(ports, localUrl(address), { pin }, signal).get<unknown>('/lanward.json');
  const entries = recordSchema.safeParse(data).data?.lanward.txt ?? [];
  return Object.fromEntries(entries.map((entry) => [entry.split('=')[0], entry.slice(entry.indexOf('=') + 1)]));
}
