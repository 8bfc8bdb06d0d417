import type { ComponentProps } from 'react';
import type { Sheet } from '@/components/overlays/Sheet';

/** What the change sheet shows at one stage. */
export type Panel = Omit<ComponentProps<typeof Sheet>, 'visible'>;
