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

const CHINESE_UNICODE_RANGE = 'U+2E80-9FFF, U+FF00-FFEF';
const SYSTEM_CHINESE_FONTS = {
  regular: ['PingFangSC-Regular', 'MicrosoftYaHei', 'NotoSansCJKsc-Regular', 'Noto Sans CJK SC'],
  bold: [
    'PingFangSC-Semibold',
    'MicrosoftYaHei-Bold',
    'NotoSansCJKsc-Bold',
    'Noto Sans CJK SC Bold',
  ],
};

/** A phone falls back to its sans-serif Chinese font. A browser may pick a serif one. */
function addChineseFallback(weight: string): void {
  const fontNames = SYSTEM_CHINESE_FONTS[Number(weight) >= 600 ? 'bold' : 'regular'];
  const source = fontNames.map((name) => `local("${name}")`).join(', ');
  document.fonts.add(
    new FontFace(FONT_FAMILY, source, { weight, unicodeRange: CHINESE_UNICODE_RANGE }),
  );
}

/** Loads the fonts that a phone build embeds. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    FONT_FACES.map(async ({ family, weight, asset }) => {
      const face = new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, { weight });
      document.fonts.add(await face.load());
      if (family === FONT_FAMILY) addChineseFallback(weight);
    }),
  );
}
