import { type ComponentRef, type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { SMALL_RADIUS, TOUCH, usePalette } from './theme';

interface Props extends TextInputProps {
  'aria-label': string;
  invalid?: boolean;
  /** Holds something other than what it was filled in with. */
  edited?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function Field({ invalid, edited, style, onBlur, ...props }: Props): ReactElement {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const calm = isFocused || edited ? palette.primary : palette.draw;
  const colors = {
    color: palette.text,
    borderColor: invalid ? palette.loss : calm,
    backgroundColor: edited && !invalid ? palette.primaryContainer : palette.surface,
    outlineColor: invalid ? palette.loss : palette.primary,
  };
  return (
    <TextInput
      autoCorrect={false}
      placeholderTextColor={palette.muted}
      cursorColor={palette.primary}
      {...props}
      onFocus={() => setFocused(true)}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[styles.field, (isFocused || edited || invalid) && styles.marked, colors, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH,
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: 0,
    borderWidth: 1,
    borderRadius: SMALL_RADIUS,
    fontSize: 16,
  },
  marked: { borderWidth: 2 },
});
