import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from './Field';
import { Icon } from './Icon';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, onChange, ...props }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Field
        {...props}
        role="searchbox"
        aria-label={label}
        onChangeText={onChange}
        inputMode="search"
        autoCapitalize="none"
        clearButtonMode="while-editing"
        maxLength={60}
        maxFontSizeMultiplier={1.6}
        style={styles.field}
      />
      <View style={styles.icon}>
        <Icon name="magnify" tone="muted" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  field: { paddingLeft: 40 },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
});
