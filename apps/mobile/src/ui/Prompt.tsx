import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Button, type ButtonProps } from './Button';
import { layout } from './layout';
import { Text } from './Text';
import { GAP, GUTTER } from './theme';

interface Props {
  title: string;
  message?: string;
  /** What the user can do besides closing it. */
  actions?: ButtonProps[];
  onClose: () => void;
  children?: ReactNode;
}

/** A dialog, open while it is mounted. The platform's modal keeps focus and screen readers inside. */
export function Prompt({ title, message, actions = [], onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { backdrop, surface } = useTheme().colors;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View style={[layout.fill, layout.centred, { backgroundColor: backdrop }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.dialog, { backgroundColor: surface }]}>
          <Text variant="title" role="heading" style={styles.inset}>
            {title}
          </Text>
          <ScrollView tabIndex={0} style={styles.body}>
            {message !== undefined && <Text style={styles.inset}>{message}</Text>}
            {children}
          </ScrollView>
          <View style={[layout.wrap, styles.inset, styles.actions]}>
            <Button
              kind="plain"
              label={t(actions.length > 0 ? 'cancel' : 'close')}
              onPress={onClose}
            />
            {actions.map((action) => (
              <Button key={action.label} kind="plain" {...action} />
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '98%',
    maxWidth: 348,
    maxHeight: '88%',
    borderRadius: 24,
    paddingTop: 20,
    paddingBottom: 8,
    gap: GAP,
  },
  body: { flexGrow: 0 },
  inset: { paddingHorizontal: GUTTER + 4 },
  actions: { justifyContent: 'flex-end', columnGap: 24, rowGap: 0 },
});
