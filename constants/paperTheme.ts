import { MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, tones } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: 2,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: tones.accent.tint,
    onPrimaryContainer: colors.accent,
    secondary: colors.accent,
    secondaryContainer: tones.accent.tint,
    onSecondaryContainer: colors.accent,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.fill,
    onSurfaceVariant: colors.secondText,
    inverseSurface: colors.card,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    outline: colors.inputEdge,
    outlineVariant: colors.divider,
    error: tones.danger.ink,
    errorContainer: tones.danger.tint,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
};
