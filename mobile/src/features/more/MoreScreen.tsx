import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';
import { useServices } from '../../services/services';
import { useAccount, useRow } from '../../store/hooks';
import { SPACING } from '../../theme';
import { PlanCard } from '../paywall/PlanCard';
import { DESTINATION_GROUPS } from './destinations';

export function MoreScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useRow('user', useAccount().userId);
  const { MoreFooter } = useServices().slots;

  return (
    <Screen
      header={<ScreenHeader eyebrow={user?.displayName} title={t('navigation.More')} />}
      contentStyle={{ gap: SPACING.md }}
    >
      <PlanCard />
      {DESTINATION_GROUPS.map((destinations, index) => (
        <ListCard key={index}>
          {destinations.map(({ route, icon }) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(`navigation.${route}`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </ListCard>
      ))}
      {MoreFooter && <MoreFooter />}
    </Screen>
  );
}
