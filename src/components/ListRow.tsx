import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { AppText } from './AppText';
import { ROW_HEIGHT, SCREEN_MARGIN } from './theme/metrics';
import type { ColorName } from './theme/palette';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled'
> {
  /** A string or inline spans. */
  title: ReactNode;
  /** A string or inline spans. */
  subtitle?: ReactNode;
  titleColor?: ColorName;
  /** Truncates the title and the subtitle. By default they wrap. */
  numberOfLines?: number;
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** A control of its own, outside the row's touch area. */
  action?: ReactNode;
  /** Block content under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor = 'text',
  numberOfLines,
  leading,
  trailing,
  action,
  children,
  onPress,
  onLongPress,
  ...pressableProps
}: ListRowProps): ReactElement {
  const contentStyle = [
    styles.content,
    Boolean(subtitle || children) && styles.twoLines,
    Boolean(action) && styles.beforeAction,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="row" color={titleColor} numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="secondaryText" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress || onLongPress ? (
        <Touchable
          {...pressableProps}
          onPress={() => onPress?.()}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  twoLines: { minHeight: ROW_HEIGHT },
  beforeAction: { paddingRight: 4 },
  texts: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
});
