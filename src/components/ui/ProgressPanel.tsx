import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface ProgressPanelProps {
  /** What is happening now, such as 写真 12 / 60枚. */
  message: string;
  /** 0 to 1. */
  progress: number;
  /** Omit it while the work cannot be cancelled. */
  onCancel?: () => void;
}

/**
 * Progress of long work, for a screen's body or footer. It is not a dialog, because iOS cannot
 * present the mail composer or share sheet while a modal is closing.
 */
export function ProgressPanel({ message, progress, onCancel }: ProgressPanelProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const percent = Math.round(progress * 100);
  return (
    <View style={styles.panel}>
      <AppText variant="controlStrong" isCentered>
        {message}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={message}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.selected }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
      {onCancel && (
        <Button label={t('common.cancel')} variant="secondary" size="large" onPress={onCancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'stretch', gap: SPACING.md },
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  bar: { height: '100%', minWidth: 8, borderRadius: RADIUS.pill },
});
