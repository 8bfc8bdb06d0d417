import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { colors, tones } from '@/constants/theme';
import type { RatePoint } from '@/domain/throughput';

const WIDTH = 320;
const HEIGHT = 72;
const MARGIN = 2;
const FLOOR = HEIGHT - MARGIN;

interface Props {
  runs: RatePoint[][];
  peak: number;
  label: string;
}

export function Sparkline({ runs, peak, label }: Props): ReactElement {
  const x = (point?: RatePoint): string => ((point?.position ?? 0) * WIDTH).toFixed(1);
  const y = (rate: number): string => (FLOOR - (rate / (peak || 1)) * (FLOOR - MARGIN)).toFixed(1);
  const trace = (run: RatePoint[], way: 'down' | 'up'): string =>
    `M${run.map((point) => `${x(point)} ${y(point[way])}`).join('L')}`;
  const area = runs.map((run) => `${trace(run, 'down')}V${FLOOR}H${x(run[0])}Z`).join('');
  const pen = { fill: 'none', strokeWidth: 2, strokeLinejoin: 'round', vectorEffect: 'non-scaling-stroke' } as const;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Line x1={0} x2={WIDTH} y1={FLOOR} y2={FLOOR} stroke={colors.divider} />
        <Path d={area} fill={colors.leaf} fillOpacity={0.15} />
        <Path d={runs.map((run) => trace(run, 'down')).join('')} stroke={colors.accent} {...pen} />
        <Path d={runs.map((run) => trace(run, 'up')).join('')} stroke={tones.info.ink} {...pen} />
      </Svg>
    </View>
  );
}
