import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { t } from '../../i18n';

export function AboutSection(): ReactNode {
  return (
    <>
      <SectionHeader title={t('settings.about')} />
      <ListCard>
        <ListRow icon="watch" title={t('settings.watch')} subtitle={t('settings.watchNote')} />
        <ListRow icon="info" title={t('settings.version')} value={Constants.expoConfig?.version} />
      </ListCard>
    </>
  );
}
