import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../parts/button.tsx';
import { Logo } from '../parts/logo.tsx';
import { Block, Page, PageScroll } from '../parts/page.tsx';
import { StatementPlate } from '../parts/plate.tsx';
import { NoteRow, Row, Section } from '../parts/rows.tsx';
import { Text } from '../parts/text.tsx';
import { PrivacyLink } from '../privacy/privacy-link.tsx';
import { useOpening } from '../shell/toast.tsx';
import { SPACE } from '../theme/theme.ts';

const SOURCES = [
  {
    id: 'trafikverket',
    name: 'Trafikverket',
    website: 'https://data.trafikverket.se/',
    licence: 'https://creativecommons.org/publicdomain/zero/1.0/',
  },
  {
    id: 'smhi',
    name: 'SMHI',
    website: 'https://www.smhi.se/',
    licence: 'https://creativecommons.org/licenses/by/4.0/deed.sv',
  },
  {
    id: 'fintraffic',
    name: 'Fintraffic',
    website: 'https://www.digitraffic.fi/',
    licence: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    id: 'openStreetMap',
    name: 'OpenStreetMap',
    website: 'https://www.openstreetmap.org/copyright',
    licence: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
] as const;

function Credit({ source }: { source: (typeof SOURCES)[number] }): ReactNode {
  const { t } = useTranslation();
  const follow = useOpening();
  return (
    <Row title={source.name} detail={t(`about.source.${source.id}`)}>
      <Text kind="detail">{t(`about.credit.${source.id}`)}</Text>
      <View style={styles.links}>
        {(['website', 'licence'] as const).map((page) => (
          <Button
            key={page}
            role="link"
            mode="text"
            icon="open-in-new"
            label={t(`about.${page}`)}
            aria-label={`${source.name}: ${t(`about.${page}`)}`}
            onPress={() => follow(Linking.openURL(source[page]))}
            style={styles.link}
          />
        ))}
      </View>
    </Row>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Page title={t('about.title')}>
      <PageScroll>
        <Block>
          <View style={styles.identity}>
            <Logo size={64} />
            <View style={styles.words}>
              <Text kind="label">{t('appName')}</Text>
              <Text kind="detail" tone="secondary">
                {t('about.tagline')}
                {version && `\n${t('about.version', { version })}`}
              </Text>
            </View>
          </View>
          <StatementPlate title={t('about.independence')} body={t('about.independenceBody')} />
        </Block>
        <Section title={t('about.limitsTitle')}>
          {t('about.limits', { returnObjects: true }).map(({ title, body }) => (
            <Row key={title} title={title} detail={body} />
          ))}
        </Section>
        <Section title={t('about.sources')}>
          {SOURCES.map((source) => (
            <Credit key={source.id} source={source} />
          ))}
          <NoteRow text={t('about.typeface')} />
        </Section>
        <Section>
          <PrivacyLink />
        </Section>
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.l },
  link: { paddingHorizontal: 0 },
});
