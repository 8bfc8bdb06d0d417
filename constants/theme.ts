// Every colour, size and text style. Each pairing that carries text or marks a control has a contrast test.

export const colors = {
  page: '#F8F9FA',
  card: '#FFFFFF',
  fill: '#F1F3F4',
  divider: '#E8EAED',
  outline: '#DDEFDE',
  inputEdge: '#8A919D',
  scrim: 'rgba(0, 0, 0, 0.5)',
  text: '#202124',
  secondText: '#5F6368',
  hint: '#697077',
  accent: '#367D39',
  onAccent: '#FFFFFF',
  /** Too light for text or controls: for drawings only. */
  leaf: '#4CAF50',
} as const;

/** A status colour and the tint that it sits on. Always pair one with a word. */
export const tones = {
  accent: { ink: colors.accent, tint: '#EDF7EE' },
  danger: { ink: '#D42516', tint: '#FDECEB' },
  warning: { ink: '#8D6902', tint: '#FFF8E6' },
  info: { ink: '#1165F1', tint: '#ECF3FE' },
  neutral: { ink: colors.secondText, tint: colors.fill },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { tag: 4, control: 8, card: 12, sheet: 16, round: 999 } as const;

export const sizes = {
  /** The least height and width of anything that can be tapped. */
  target: 44,
  tall: 56,
  header: 68,
  /** Content stops growing here on a tablet. */
  column: 680,
} as const;

/** For text that a library draws, which would otherwise get another font in a browser. */
export const systemFont = { fontFamily: 'System' } as const;

export const textStyles = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', color: colors.text },
  header: { fontSize: 20, lineHeight: 26, fontWeight: '600', color: colors.text },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600', color: colors.text },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '600', color: colors.text },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400', color: colors.text },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500', color: colors.text },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400', color: colors.secondText },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400', color: colors.secondText },
} as const;

/** Centres content and caps its width. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' } as const;

export const inputBox = {
  minHeight: sizes.target + 2,
  borderWidth: 1,
  borderColor: colors.inputEdge,
  borderRadius: radius.control,
  backgroundColor: colors.card,
} as const;

/** A text input inside a box that draws the edge and the focus for it. */
export const bareInput = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  paddingHorizontal: space.md,
  paddingVertical: 10,
  fontSize: textStyles.body.fontSize,
  color: colors.text,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;
