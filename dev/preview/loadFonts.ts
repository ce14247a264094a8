import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { Asset } from 'expo-asset';

import { FONT_FAMILY } from '../../src/components/theme/metrics';

const FONT_FACES = [
  { family: FONT_FAMILY, weight: '400', asset: Inter_400Regular },
  { family: FONT_FAMILY, weight: '500', asset: Inter_500Medium },
  { family: FONT_FAMILY, weight: '600', asset: Inter_600SemiBold },
  { family: FONT_FAMILY, weight: '700', asset: Inter_700Bold },
  { family: 'MaterialDesignIcons', weight: '400', asset: iconFont },
];

/** Loads the fonts that a phone build embeds. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    FONT_FACES.map(async ({ family, weight, asset }) => {
      const face = new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, { weight });
      document.fonts.add(await face.load());
    }),
  );
}
