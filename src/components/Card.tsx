import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { CARD_RADIUS, SCREEN_MARGIN } from './theme/metrics';
import { createStylesHook } from './theme/ThemeContext';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface for free content. */
export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A surface for rows, with a divider between them. */
export function RowCard({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a `RowCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((palette) => ({
  card: { backgroundColor: palette.surface, borderRadius: CARD_RADIUS, overflow: 'hidden' },
  padded: { padding: SCREEN_MARGIN, gap: 12 },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, backgroundColor: palette.divider },
}));
