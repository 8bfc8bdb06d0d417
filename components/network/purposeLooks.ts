import type { LucideIcon } from 'lucide-react-native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Users from 'lucide-react-native/icons/users';
import Wifi from 'lucide-react-native/icons/wifi';
import type { Purpose } from '@/domain/purposes';

/** The caption says what its clients can reach. */
export const PURPOSE_LOOKS: Record<Purpose, { icon: LucideIcon; title: string; caption: string }> = {
  staff: { icon: Wifi, title: 'Staff', caption: 'They reach the internet, and the shop’s computers and printers.' },
  tills: {
    icon: CreditCard,
    title: 'Tills and devices',
    caption: 'They reach the internet and each other, and nothing else.',
  },
  guests: { icon: Users, title: 'Guests', caption: 'They reach only the internet.' },
};
