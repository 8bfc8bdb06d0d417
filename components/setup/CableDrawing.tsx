import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { AppText } from '@/components/display/AppText';
import { colors, radius, space, tones } from '@/constants/theme';

const DESCRIPTION = 'A cable runs from your internet router to the access point. This phone joins it over Wi-Fi.';
const CAPTIONS = ['Internet router', 'Access point', 'This phone'];

/** The three things stand at the middle of each third, over their captions. */
export function CableDrawing(): ReactElement {
  return (
    <View accessible role="img" aria-label={DESCRIPTION} style={styles.frame}>
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox="0 0 330 108">
          <G stroke={colors.secondText} strokeWidth={2} strokeLinecap="round" fill={colors.card}>
            <Circle cx={55} cy={20} r={12} />
            <Path d="M43 20h24M55 8c-7 7-7 17 0 24M55 8c7 7 7 17 0 24M55 32v14" fill="none" />
            <Rect x={15} y={46} width={80} height={32} rx={8} />
            <Path d="M28 57h9v10h-9zM44 57h9v10h-9z" />
            <Rect x={256} y={22} width={38} height={68} rx={8} />
            <Path d="M270 82h10" />
          </G>
          <G stroke={colors.accent} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" fill="none">
            <Path d="M139 46 133 16M191 46l6-30" strokeWidth={4} />
            <Rect x={125} y={46} width={80} height={32} rx={8} fill={colors.card} />
            <Path d="M218 46a14 14 0 0 1 0 20M227 39a25 25 0 0 1 0 34M236 32a36 36 0 0 1 0 48" />
            <Path d="m267 53 6 6 11-12" strokeWidth={3} />
          </G>
          <G fill={colors.leaf}>
            <Circle cx={172} cy={62} r={3} />
            <Circle cx={182} cy={62} r={3} />
            <Circle cx={192} cy={62} r={3} />
          </G>
          <G fill={tones.info.ink}>
            <Rect x={66} y={56} width={12} height={14} rx={2} />
            <Rect x={138} y={56} width={12} height={14} rx={2} />
          </G>
          <Path
            d="M72 68v16c0 10 7 16 16 16h40c9 0 16-6 16-16V68"
            stroke={tones.info.ink}
            strokeWidth={4}
            fill="none"
          />
        </Svg>
      </View>
      <View style={styles.captions}>
        {CAPTIONS.map((caption) => (
          <AppText key={caption} variant="caption" center style={styles.caption}>
            {caption}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    padding: space.md,
    gap: space.xs,
    borderRadius: radius.card,
    backgroundColor: tones.accent.tint,
  },
  canvas: { aspectRatio: 330 / 108 },
  captions: { flexDirection: 'row' },
  caption: { flex: 1 },
});
