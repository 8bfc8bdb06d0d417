import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { Tone } from '@/constants/theme';
import type { DeviceType } from '@/types/device';
import { IconSquare, type Glyph } from './IconSquare';

const GLYPHS: Record<DeviceType | 'unknown', Glyph> = {
  ap: (props) => <MaterialCommunityIcons name="router-wireless" {...props} />,
  extender: (props) => <MaterialCommunityIcons name="access-point" {...props} />,
  switch: (props) => <MaterialCommunityIcons name="lan" {...props} />,
  unknown: (props) => <MaterialCommunityIcons name="help-network-outline" {...props} />,
};

interface Props {
  /** Null for a device that has not said what it is. */
  type: DeviceType | null;
  tone?: Tone;
  large?: boolean;
}

export function DeviceIcon({ type, ...look }: Props): ReactElement {
  return <IconSquare icon={GLYPHS[type ?? 'unknown']} {...look} />;
}
