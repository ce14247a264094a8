import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';

import type { ColorName } from './theme/palette';
import { usePalette } from './theme/ThemeContext';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = 'secondaryText' }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
