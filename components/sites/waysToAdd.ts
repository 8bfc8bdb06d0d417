import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';

export const WAYS_TO_ADD = {
  setUp: {
    href: '/setup',
    icon: Wifi,
    title: 'Set up a new network',
    caption: 'Find your devices and put Wi-Fi on air',
  },
  dashboard: {
    href: '/dashboard-login',
    icon: Cloud,
    title: 'Connect to a dashboard',
    caption: 'Sign in to your own OpenWISP server',
  },
  existing: {
    href: '/setup/existing',
    icon: Smartphone,
    title: 'Open an existing site',
    caption: 'Set up earlier, from any phone',
  },
} as const;
