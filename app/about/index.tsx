import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIdentity } from '../../src/components/about/AppIdentity';
import { InfoRow } from '../../src/components/about/InfoRow';
import { Card } from '../../src/components/ui/Card';
import { CardRow } from '../../src/components/ui/CardRow';
import { ScrollContent } from '../../src/components/ui/ScrollContent';
import { Section } from '../../src/components/ui/Section';
import { StackScreen } from '../../src/components/ui/StackScreen';

const STORAGE_TOPICS = [
  { name: 'device', icon: 'lock-closed-outline' },
  { name: 'network', icon: 'cloud-offline-outline' },
  { name: 'backup', icon: 'archive-outline' },
  { name: 'notifications', icon: 'notifications-outline' },
] as const;

const VOICE_TOPICS = [
  { name: 'ios', icon: 'phone-portrait-outline' },
  { name: 'android', icon: 'phone-portrait-outline' },
  { name: 'usage', icon: 'mic-outline' },
] as const;

/** The version, what is stored and where, the medical notice and how to use voice control. */
export default function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('about.title')}>
      <ScrollContent>
        <AppIdentity />
        <Section title={t('about.storage.title')}>
          <Card variant="list">
            {STORAGE_TOPICS.map(({ name, icon }) => (
              <InfoRow
                key={name}
                icon={icon}
                title={t(`about.storage.${name}.title`)}
                message={t(`about.storage.${name}.message`)}
              />
            ))}
          </Card>
        </Section>
        <Section title={t('about.medical.title')}>
          <Card variant="list">
            <InfoRow
              icon="medkit-outline"
              title={t('about.medical.heading')}
              message={t('about.medical.message')}
            />
          </Card>
        </Section>
        <Section title={t('about.voice.title')}>
          <Card variant="list">
            {VOICE_TOPICS.map(({ name, icon }) => (
              <InfoRow
                key={name}
                icon={icon}
                title={t(`about.voice.${name}.title`)}
                message={t(`about.voice.${name}.message`)}
              />
            ))}
          </Card>
        </Section>
        <CardRow
          icon="document-text-outline"
          label={t('about.licenses.title')}
          onPress={() => router.navigate('/licenses')}
        />
      </ScrollContent>
    </StackScreen>
  );
}
