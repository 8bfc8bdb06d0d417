import { ownerMessage } from '@/types/errors';
import type { Ports } from '../ports';
import { stacksDocument } from './savedStack';
import { Stacks, type StacksHost } from './Stacks';

export type { Stacks };

export async function openStacks(host: StacksHost): Promise<Stacks> {
  const document = stacksDocument(host.ports, host.siteId);
  // The rest of the site works without its stacks, and a damaged copy has been kept aside.
  const saved = await document.load().catch((error: unknown) => {
    host.ports.log.note('loading the stacks', error);
    const detail = `${ownerMessage(error)} Add each stack again from the Devices tab.`;
    host.raise({ severity: 'warning', message: 'The saved switch stacks could not be read', detail });
    return null;
  });
  return new Stacks(host, document, saved ?? []);
}

export const eraseStacks = (ports: Ports, siteId: string): Promise<void> => stacksDocument(ports, siteId).erase();
