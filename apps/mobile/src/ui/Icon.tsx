import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { type Tone, usePalette } from './theme';

export type IconName = MaterialDesignIconsIconName;

/** Also how Paper draws the icons inside its own components. */
export function glyph({
  name,
  size,
  color,
}: {
  name: string;
  size: number;
  color?: string;
}): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name as IconName} size={size} color={color} />;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 22,
  tone = 'text',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactElement {
  return glyph({ name, size, color: usePalette()[tone] });
}
