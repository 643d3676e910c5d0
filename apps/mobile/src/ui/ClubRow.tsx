import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Crest } from './Crest';
import { layout } from './layout';
import { Text } from './Text';
import { useStackedLayout } from './use-stacked-layout';

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'tone'> {
  name: string;
  /** Rendered at the end of the row. */
  children?: ReactNode;
}

/** A club's crest and name. Large text omits the crest, so that the name has the full width. */
export function ClubRow({ name, children, ...textProps }: Props): ReactElement {
  const isStacked = useStackedLayout();
  return (
    <View style={layout.row}>
      {!isStacked && <Crest name={name} />}
      <Text {...textProps} style={layout.fill}>
        {name}
      </Text>
      {children}
    </View>
  );
}
