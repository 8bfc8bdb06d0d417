import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { colors, radius, textStyles, tones } from '@/constants/theme';
import type { SwitchStack } from '@/types/stack';
import { lookOf, type DrawnMember } from './memberWords';

const WIDTH = 320;
const BOX = { left: 36, width: 248, height: 52, gap: 20 };
const LANE_WIDTH = 8;
const SOCKETS = [0, 1, 2, 3, 4, 5];
/** A browser's default for drawn text has serifs. */
const FONT = Platform.select({ web: '-apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif' });

const topOf = (row: number): number => 1 + row * (BOX.height + BOX.gap);

/** A cable between neighbours runs down the right. The others take their own lanes, on the left first. */
function cablePaths({ members, links }: SwitchStack): { path: string; up: boolean }[] {
  const rowOf = (unit: number): number => members.findIndex((member) => member.unit === unit);
  const joined = new Set<number>();
  let longCables = 0;
  return links.map(({ fromUnit, toUnit, up }) => {
    const [from, to] = [rowOf(fromUnit), rowOf(toUnit)];
    const short = to === from + 1 && !joined.has(from);
    if (short) joined.add(from);
    const lane = short ? -1 : longCables++;
    const onLeft = lane % 2 === 0;
    const edge = onLeft ? BOX.left : BOX.left + BOX.width;
    const reach = (onLeft ? -1 : 1) * LANE_WIDTH * (2 + Math.ceil(lane / 2) / 2);
    const path = `M${edge} ${topOf(from) + BOX.height * 0.7} h${reach} V${topOf(to) + BOX.height * 0.3} H${edge}`;
    return { path, up };
  });
}

function SwitchBox({ member, top }: { member: DrawnMember; top: number }): ReactElement {
  const { label, tone } = lookOf(member);
  const { ink, tint } = tones[tone];
  const words = { x: BOX.left + 14, fontFamily: FONT };
  return (
    <G>
      <Rect x={BOX.left} y={top} width={BOX.width} height={BOX.height} rx={radius.control} fill={tint} stroke={ink} />
      <Text {...words} y={top + 23} fontSize={textStyles.title.fontSize} fontWeight="600" fill={colors.text}>
        {`Unit ${member.unit}`}
      </Text>
      <Text {...words} y={top + 41} fontSize={textStyles.label.fontSize} fill={ink}>
        {label}
      </Text>
      {SOCKETS.map((socket) => (
        <Rect
          key={socket}
          x={BOX.left + 124 + socket * 19}
          y={top + 20}
          width={14}
          height={12}
          rx={2}
          fill={colors.card}
          stroke={ink}
        />
      ))}
    </G>
  );
}

export function StackDrawing({ stack }: { stack: SwitchStack }): ReactElement {
  const height = topOf(stack.members.length) - BOX.gap + 1;
  const spoken = stack.members.map((member) => `unit ${member.unit} ${lookOf(member).label.toLowerCase()}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Stack drawing: ${spoken}`}
      style={[styles.frame, { aspectRatio: WIDTH / height }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
        {cablePaths(stack).map(({ path, up }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={up ? colors.accent : tones.danger.ink}
            strokeWidth={3}
            strokeLinejoin="round"
            strokeDasharray={up ? undefined : '6 6'}
          />
        ))}
        {stack.members.map((member, row) => (
          <SwitchBox key={member.serial} member={member} top={topOf(row)} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', maxWidth: 400, alignSelf: 'center' } });
