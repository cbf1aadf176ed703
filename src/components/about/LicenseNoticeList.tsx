import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { LicenseNotice } from '../../constants/licenses';
import { LICENSES } from '../../constants/licenseTexts';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';
import { WrapRow } from '../ui/WrapRow';

/** A card with each work's name, copyright notices and licence. */
export function LicenseNoticeList({
  notices,
}: {
  notices: readonly LicenseNotice[];
}): ReactElement {
  return (
    <Card variant="list">
      {notices.map(({ names, license, copyrights }) => (
        <View key={names[0]} style={styles.notice}>
          <AppText variant="controlStrong">{names.join('\n')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {copyrights.join('\n')}
          </AppText>
          <WrapRow>
            <Tag text={LICENSES[license].name} />
          </WrapRow>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
