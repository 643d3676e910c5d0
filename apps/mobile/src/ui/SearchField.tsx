import type { ReactElement } from 'react';
import { Field } from './Field';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, onChange, ...props }: Props): ReactElement {
  return (
    <Field
      {...props}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      onChangeText={onChange}
      inputMode="search"
      autoCapitalize="none"
      clearButtonMode="while-editing"
      maxLength={60}
    />
  );
}
