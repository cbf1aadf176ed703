import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../state/theme';
import { Control } from './Control';
import { Icon } from './Icon';

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'records', icon: 'reader' },
  { name: 'calendar', icon: 'calendar' },
  { name: 'dressings', icon: 'layers' },
  { name: 'settings', icon: 'settings' },
] as const;

/** The bottom tabs. The default bar clips Japanese labels and adds English to their names. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.footer,
          borderTopColor: colors.hairline,
          paddingBottom: Math.max(insets.bottom, SPACING.xs),
        },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Control
            key={name}
            label={t(`common.tabs.${name}`)}
            isSelected={isSelected}
            onPress={() => navigation.navigate(name)}
            titleProps={{
              variant: isSelected ? 'captionStrong' : 'caption',
              color,
              isCentered: true,
              maxFontSizeMultiplier: 1.3,
            }}
            style={styles.tab}
          >
            {(title) => (
              <>
                <View
                  style={[styles.indicator, isSelected && { backgroundColor: colors.accent }]}
                />
                <View style={[styles.iconPill, isSelected && { backgroundColor: colors.selected }]}>
                  <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
                </View>
                {title}
              </>
            )}
          </Control>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    alignItems: 'center',
    paddingBottom: SPACING.xs,
  },
  indicator: { width: 28, height: 3, borderBottomLeftRadius: 3, borderBottomRightRadius: 3 },
  iconPill: {
    width: 48,
    height: 30,
    marginTop: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
