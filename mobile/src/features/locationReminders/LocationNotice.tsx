import { LIMITS } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconAvatar } from '../../components/IconAvatar';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { SPACING } from '../../theme';

export type LocationNoticeName =
  'denied' | 'approximate' | 'backgroundReason' | 'backgroundDenied' | 'limitReached';

type LocationNoticeProps = {
  name: LocationNoticeName;
  onContinue: () => void;
  onUseTime: () => void;
};

/** Explains what stands in the way of a location reminder, and offers a time reminder. */
export function LocationNotice({ name, onContinue, onUseTime }: LocationNoticeProps): ReactNode {
  const isRequest = name === 'backgroundReason';
  const canOpenSettings = !isRequest && name !== 'limitReached' && Platform.OS !== 'web';
  return (
    <View style={styles.notice}>
      <View style={styles.explanation}>
        <IconAvatar icon="map-pin" tone={isRequest ? 'accent' : 'warning'} size={56} />
        <Text role="heading" aria-level={3} variant="row" weight="bold" align="center">
          {t(`locationReminders.notices.${name}.title`, { limit: LIMITS.activeLocationReminders })}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`locationReminders.notices.${name}.message`)}
        </Text>
      </View>
      {isRequest && <Button label={t('common.continue')} onPress={onContinue} />}
      <Button
        variant={isRequest ? 'text' : 'primary'}
        icon="clock"
        label={t('locationReminders.useTime')}
        onPress={onUseTime}
      />
      {canOpenSettings && (
        <Button
          variant="secondary"
          label={t('locationReminders.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm },
  explanation: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
});
