import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout';
import { ThemeProvider } from '../../state/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { StackScreen } from '../ui/StackScreen';
import { ZoomablePhoto, type ViewerPhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photo: ViewerPhoto;
  /** The zero-based position of `photo` among `photoCount` photos. */
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
  /** The date and site. */
  caption?: string;
  /** More controls for this photo, under the viewer's own. */
  children?: ReactNode;
}

/** A whole screen that shows one photo, dark in both themes. It reveals a sensitive photo. */
export function PhotoViewer({
  photo,
  index,
  photoCount,
  onIndexChange,
  caption,
  children,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeProvider preference="dark">
      <StatusBar style="light" />
      <StackScreen title={t('records.photo.position', { number: index + 1, total: photoCount })}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {caption ? (
            <AppText variant="control" color="textSecondary" isCentered style={styles.inset}>
              {caption}
            </AppText>
          ) : null}
          <ZoomablePhoto key={photo.fileName} photo={photo} />
          <View style={[styles.inset, styles.controls]}>
            {photoCount > 1 && (
              <ButtonRow>
                <Button
                  label={t('records.photo.previous')}
                  variant="secondary"
                  icon="chevron-back"
                  isDisabled={index === 0}
                  onPress={() => onIndexChange(index - 1)}
                />
                <Button
                  label={t('records.photo.next')}
                  variant="secondary"
                  trailingIcon="chevron-forward"
                  isDisabled={index === photoCount - 1}
                  onPress={() => onIndexChange(index + 1)}
                />
              </ButtonRow>
            )}
            {children}
          </View>
        </ScrollView>
      </StackScreen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingBottom: SPACING.md },
  inset: { paddingHorizontal: GUTTER },
  controls: { gap: SPACING.sm },
});
