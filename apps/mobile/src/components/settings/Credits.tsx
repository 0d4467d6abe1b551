import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Card, ListRow, Section, Sheet, Text } from '../ui';

const LINKS = {
  'geonames.org': 'https://www.geonames.org/',
  'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
};

export function Credits(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('account.credits.title');
  return (
    <Card>
      <ListRow
        icon="info"
        tone="neutral"
        title={title}
        subtitle="GeoNames · CC BY 4.0"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <Section title={t('account.credits.placesTitle')}>
          <Text color="secondary">{t('account.credits.places')}</Text>
          {Object.entries(LINKS).map(([label, url]) => (
            <Button
              key={url}
              compact
              variant="secondary"
              label={label}
              onPress={() => void Linking.openURL(url)}
            />
          ))}
        </Section>
        <Section title={t('account.credits.textsTitle')}>
          <Text color="secondary">{t('account.credits.texts')}</Text>
        </Section>
      </Sheet>
    </Card>
  );
}
