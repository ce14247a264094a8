import type { ReactElement } from 'react';
import { Image, type ImageSourcePropType } from 'react-native';

import { createStylesHook } from '../../components/theme/ThemeContext';
import type { AppIconName } from '../../services/platform/system';

const THUMBNAILS: Record<AppIconName, ImageSourcePropType> = {
  classic: require('../../../assets/icons/classic-thumbnail.png'),
  midnight: require('../../../assets/icons/midnight-thumbnail.png'),
  paper: require('../../../assets/icons/paper-thumbnail.png'),
  sunrise: require('../../../assets/icons/sunrise-thumbnail.png'),
};

export function AppIconImage({ name }: { name: AppIconName }): ReactElement {
  return <Image aria-hidden source={THUMBNAILS[name]} style={useStyles().image} />;
}

const useStyles = createStylesHook((palette) => ({
  image: { width: 88, height: 88, borderRadius: 20, borderWidth: 1, borderColor: palette.divider },
}));
