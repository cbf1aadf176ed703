import type { LicenseId } from './licenseTexts';

/** Works that share a licence and its copyright notices. */
export interface LicenseNotice {
  names: readonly string[];
  license: LicenseId;
  copyrights: readonly string[];
}

export const FONT_NOTICES: readonly LicenseNotice[] = [
  {
    names: ['Zen Kaku Gothic New'],
    license: 'ofl',
    copyrights: [
      'Copyright 2022 The Zen Kaku Gothic Project Authors (https://github.com/googlefonts/zen-kakugothic)',
    ],
  },
  {
    names: ['Zen Old Mincho'],
    license: 'ofl',
    copyrights: [
      'Copyright 2021 The Zen Old Mincho Project Authors (https://github.com/googlefonts/zen-oldmincho)',
    ],
  },
  {
    names: ['Ionicons'],
    license: 'mit',
    copyrights: ['Copyright (c) 2015-present Ionic (http://ionic.io/)'],
  },
];

/** The `dependencies` of package.json, with the notices in their licence files. */
export const LIBRARY_NOTICES: readonly LicenseNotice[] = [
  {
    names: ['@expo-google-fonts/zen-kaku-gothic-new', '@expo-google-fonts/zen-old-mincho'],
    license: 'mit',
    copyrights: ['Copyright (c) 2020 Expo'],
  },
  {
    names: [
      '@expo/metro-runtime',
      'expo',
      'expo-constants',
      'expo-file-system',
      'expo-font',
      'expo-haptics',
      'expo-image',
      'expo-image-manipulator',
      'expo-image-picker',
      'expo-keep-awake',
      'expo-linear-gradient',
      'expo-linking',
      'expo-mail-composer',
      'expo-notifications',
      'expo-print',
      'expo-router',
      'expo-sharing',
      'expo-splash-screen',
      'expo-sqlite',
      'expo-status-bar',
      'expo-system-ui',
    ],
    license: 'mit',
    copyrights: ['Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)'],
  },
  {
    names: ['@expo/vector-icons'],
    license: 'mit',
    copyrights: ['Copyright (c) 2015 Joel Arvidsson', 'Copyright (c) 2020 650 Industries'],
  },
  {
    names: ['@react-native-community/datetimepicker'],
    license: 'mit',
    copyrights: ['Copyright (c) 2019 React Native Community'],
  },
  {
    names: ['@shopify/flash-list'],
    license: 'mit',
    copyrights: ['Copyright 2022-present, Shopify Inc.'],
  },
  {
    names: ['@tanstack/react-query'],
    license: 'mit',
    copyrights: ['Copyright (c) 2021-present Tanner Linsley'],
  },
  {
    names: ['async-mutex'],
    license: 'mit',
    copyrights: ['Copyright (c) 2016 Christian Speckner <cnspeckn@googlemail.com>'],
  },
  {
    names: ['date-fns'],
    license: 'mit',
    copyrights: ['Copyright (c) 2021 Sasha Koss and Lesha Koss https://kossnocorp.mit-license.org'],
  },
  {
    names: ['i18next'],
    license: 'mit',
    copyrights: ['Copyright (c) 2011-present i18next'],
  },
  {
    names: ['react', 'react-native'],
    license: 'mit',
    copyrights: ['Copyright (c) Meta Platforms, Inc. and affiliates.'],
  },
  {
    names: ['react-i18next'],
    license: 'mit',
    copyrights: ['Copyright (c) 2015-present i18next'],
  },
  {
    names: ['react-native-safe-area-context'],
    license: 'mit',
    copyrights: ['Copyright (c) 2019 Th3rd Wave'],
  },
  {
    names: ['react-native-screens'],
    license: 'mit',
    copyrights: ['Copyright (c) 2018 Software Mansion <swmansion.com>'],
  },
  {
    names: ['react-native-svg'],
    license: 'mit',
    copyrights: ['Copyright (c) [2015-2016] [Horcrux]'],
  },
  { names: ['valibot'], license: 'mit', copyrights: ['Copyright (c) Fabian Hiller'] },
  { names: ['zustand'], license: 'mit', copyrights: ['Copyright (c) 2019 Paul Henschel'] },
];
