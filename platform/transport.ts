import { lanLink } from '@/modules/lan-link';
import { createLanTransport } from './lanTransport';

export const transport = createLanTransport(lanLink);
