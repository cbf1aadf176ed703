import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '../components/ui/ErrorState';
import { NewerSchemaError } from '../domain/errors';
import { useColors } from '../state/theme';

/** Shown when the database cannot be opened or read. Nothing has been written to it. */
export function StartupErrorScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const cause = error instanceof NewerSchemaError ? 'newerDatabase' : 'startup';
  useEffect(hideSplashScreen, []);
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <ErrorState
        title={t(`common.errors.${cause}Title`)}
        message={t(`common.errors.${cause}`)}
        onRetry={onRetry}
      />
    </View>
  );
}
