import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { SMALL_RADIUS, TOUCH, usePalette } from './theme';
import { useVoiceOverAnnouncement } from './use-voice-over-announcement';

interface Props {
  icon: IconName;
  message: string;
  /** An error is red, and a screen reader hears it at once. */
  isError?: boolean;
  action?: ButtonProps;
}

export function Banner({ icon, message, isError, action }: Props): ReactElement {
  useVoiceOverAnnouncement(message);
  const palette = usePalette();
  const tone = isError ? 'loss' : 'muted';
  const colors = {
    backgroundColor: palette.surface,
    borderColor: isError ? palette.loss : palette.hairline,
  };
  return (
    <View style={[layout.row, styles.banner, colors]}>
      <Icon name={icon} size={18} tone={tone} />
      <Text
        variant="caption"
        tone={tone}
        role={isError ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexWrap: 'wrap',
    rowGap: 0,
    justifyContent: 'flex-end',
    alignContent: 'center',
    minHeight: TOUCH,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: SMALL_RADIUS,
  },
  message: { ...layout.growInWrap, flexBasis: 150, paddingVertical: 8 },
});
