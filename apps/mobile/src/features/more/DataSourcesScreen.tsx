import { Callout, Icon, ListCard, ListRow, SectionHeader, SkeletonList, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useOpenLink } from '../../components/useOpenLink';
import { commonStrings } from '../../i18n/common.strings';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useReferenceSources } from '../zones/useReferenceSources';
import { dataSourceStrings } from './data-sources.strings';
import { moreStrings } from './more.strings';

const ONLINE_SOURCES = [
  { name: 'weather', url: 'https://open-meteo.com/' },
  { name: 'kp', url: 'https://www.swpc.noaa.gov/' },
  { name: 'traffic', url: 'https://www.adsb.lol/' },
  { name: 'maps', url: 'https://www.mapbox.com/about/maps/' },
] as const;

export function DataSourcesScreen(): ReactNode {
  const t = useStrings(dataSourceStrings);
  const tMore = useStrings(moreStrings);
  const tCommon = useStrings(commonStrings);
  const { language, formatLocalDate } = useFormatter();
  const openLink = useOpenLink();
  const { status, sources, retry } = useReferenceSources();
  const linkIcon = <Icon name="open-in-new" size={18} color="tertiary" />;

  return (
    <Screen title={tMore('dataSources')}>
      <SectionHeader title={t('online')} size="small" />
      <ListCard>
        {ONLINE_SOURCES.map(({ name, url }) => (
          <ListRow
            key={name}
            role="link"
            title={t(`${name}.title`)}
            subtitle={t(`${name}.credit`)}
            trailing={linkIcon}
            onPress={() => openLink(url)}
          />
        ))}
      </ListCard>

      <SectionHeader title={t('bundled')} size="small" />
      {status === 'loading' && <SkeletonList />}
      {status === 'error' && (
        <Callout
          message={t('loadFailed')}
          action={{ label: tCommon('tryAgain'), onPress: retry }}
        />
      )}
      {status === 'ready' && (
        <ListCard>
          {sources.map((source) => (
            <ListRow
              key={source.id}
              role="link"
              title={source.title[language]}
              subtitle={`${source.attribution} · ${source.licence[language]}`}
              trailing={linkIcon}
              onPress={() => openLink(source.websiteUrl)}
            >
              <Text
                variant="caption"
                weight="medium"
                color={source.isIncluded ? 'secondary' : 'warning'}
              >
                {source.isIncluded
                  ? t('dataDate', { date: formatLocalDate(source.dataDate) })
                  : t('notIncluded')}
              </Text>
            </ListRow>
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
