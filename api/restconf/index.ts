import type { Ports } from '../ports';
import { stacksDocument } from './savedStack';
import { Stacks, type StacksHost } from './Stacks';

export type { Stacks };

export async function openStacks(host: StacksHost): Promise<Stacks> {
  const document = stacksDocument(host.ports, host.siteId);
  return new Stacks(host, document, (await document.load()) ?? []);
}

export const eraseStacks = (ports: Ports, siteId: string): Promise<void> => stacksDocument(ports, siteId).erase();
