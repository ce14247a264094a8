import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

/** The width of a business card divided by its height. */
export const CARD_ASPECT_RATIO = 1.62;

const CORNER_WIDTH = 4;
const CORNER_RADIUS = 18;

interface CardGuideProps {
  color: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Four corner marks in the shape of a business card. */
export function CardGuide({ color, style, children }: CardGuideProps): ReactElement {
  return (
    <View aria-hidden style={[styles.guide, style]}>
      {children}
      {[styles.topLeft, styles.topRight, styles.bottomLeft, styles.bottomRight].map(
        (corner, index) => (
          <View key={index} style={[styles.corner, corner, { borderColor: color }]} />
        ),
      )}
    </View>
  );
}

const top = { top: 0, borderTopWidth: CORNER_WIDTH };
const bottom = { bottom: 0, borderBottomWidth: CORNER_WIDTH };
const left = { left: 0, borderLeftWidth: CORNER_WIDTH };
const right = { right: 0, borderRightWidth: CORNER_WIDTH };

const styles = StyleSheet.create({
  guide: { aspectRatio: CARD_ASPECT_RATIO },
  corner: { position: 'absolute', width: 36, height: 36 },
  topLeft: { ...top, ...left, borderTopLeftRadius: CORNER_RADIUS },
  topRight: { ...top, ...right, borderTopRightRadius: CORNER_RADIUS },
  bottomLeft: { ...bottom, ...left, borderBottomLeftRadius: CORNER_RADIUS },
  bottomRight: { ...bottom, ...right, borderBottomRightRadius: CORNER_RADIUS },
});
