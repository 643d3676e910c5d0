import type { ReactElement } from 'react';
import { type FieldPathByValue, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Field } from '../../../ui/Field';
import { Text } from '../../../ui/Text';
import { useVoiceOverAnnouncement } from '../../../ui/use-voice-over-announcement';
import type { FormValues } from './form';

interface Props extends TextInputProps {
  name: FieldPathByValue<FormValues, string>;
  label: string;
  /** It came filled in, so a change is worth marking. */
  isPrefilled?: boolean;
}

export function FormField({ name, label, isPrefilled, ...props }: Props): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<FormValues, typeof name>({ name });
  return (
    <Field
      {...props}
      ref={ref}
      aria-label={label}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      invalid={fieldState.invalid}
      edited={isPrefilled && fieldState.isDirty}
    />
  );
}

export function FieldError({ children }: { children: string }): ReactElement {
  useVoiceOverAnnouncement(children);
  return (
    <Text variant="caption" tone="loss" role="alert" aria-live="polite">
      {children}
    </Text>
  );
}
