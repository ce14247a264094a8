import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from './theme/ThemeContext';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = totalCount === 0 ? 0 : Math.floor((completedCount / totalCount) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: palette.key },
  fill: { height: 8, borderRadius: 4, backgroundColor: palette.accent },
}));
