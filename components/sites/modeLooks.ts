import Cloud from 'lucide-react-native/icons/cloud';
import Store from 'lucide-react-native/icons/store';

export const MODE_LOOKS = {
  local: { icon: Store, name: 'Local' },
  dashboard: { icon: Cloud, name: 'Dashboard' },
} as const;
