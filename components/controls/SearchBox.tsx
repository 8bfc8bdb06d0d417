import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { bareInput, colors, radius, sizes, space } from '@/constants/theme';
import { useTypedText } from '@/components/hooks/useTypedText';
import { RoundButton } from './RoundButton';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ label, value, onChangeText }: Props): ReactElement {
  const text = useTypedText({ value, onChangeText });
  return (
    <View style={styles.box}>
      <Search size={20} color={colors.secondText} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.hint}
        {...text}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && <RoundButton icon={X} label="Clear search" onPress={() => onChangeText('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  input: bareInput,
});
