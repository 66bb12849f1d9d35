import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconAvatar } from '../../components/IconAvatar';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { useProGate } from '../entitlement/useProGate';

type IntegrationCardProps = {
  icon: IconName;
  title: string;
  subtitle: string;
  description: string;
  /** Hides the Pro badge. */
  isFree?: boolean;
  /** The provider's `ConnectionRow` elements and buttons. */
  children: ReactNode;
};

/** The frame of one provider on the Integrations screen. */
export function IntegrationCard({
  icon,
  title,
  subtitle,
  description,
  isFree = false,
  children,
}: IntegrationCardProps): ReactNode {
  const { hasPro } = useProGate();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconAvatar icon={icon} size={44} />
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="row" weight="bold">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        {!hasPro && !isFree && <Badge tone="accent" label={t('entitlement.pro')} />}
      </View>
      <Text color="textSecondary">{description}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
