import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';
import { LinkRow } from './LinkRow';
import { layout } from './layout';
import { Prompt } from './Prompt';
import type { ChoiceProps } from './Segments';
import { Tap } from './Tap';
import { Text } from './Text';
import { GAP, GUTTER } from './theme';

interface Props<Value> extends ChoiceProps<Value> {
  title: string;
  /** With an icon it is a row, as in Settings. Without one it is a chip. */
  icon?: IconName;
  highlighted?: boolean;
}

/** Shows the chosen option, and opens the list of them all. */
export function Picker<Value>({
  title,
  icon,
  highlighted,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? title;
  const open = (): void => setOpen(true);

  function choose(next: Value): void {
    setOpen(false);
    onChange(next);
  }

  return (
    <>
      {icon ? (
        <LinkRow icon={icon} title={title} detail={chosen} onPress={open} />
      ) : (
        <Chip
          label={chosen}
          aria-label={`${title}: ${chosen}`}
          iconAfter="menu-down"
          highlighted={highlighted}
          onPress={open}
        />
      )}
      {isOpen && (
        <Prompt title={title} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {options.map((option) => {
              const checked = option.value === value;
              return (
                <Tap
                  key={option.label}
                  role="radio"
                  aria-checked={checked}
                  onPress={() => choose(option.value)}
                  style={[layout.row, styles.option]}
                >
                  <Icon
                    name={checked ? 'radiobox-marked' : 'radiobox-blank'}
                    tone={checked ? 'primary' : 'muted'}
                  />
                  <Text style={layout.fill}>{option.label}</Text>
                </Tap>
              );
            })}
          </View>
        </Prompt>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { gap: GAP, paddingHorizontal: GUTTER + 4, paddingVertical: 4 },
});
