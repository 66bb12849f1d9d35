import { isValidTimeZone } from '@nowlane/core';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { getDeviceTimeZone } from '../../services/deviceTimeZone';
import { SCREEN_PADDING, SPACING } from '../../theme';
import { formatZoneOffset } from './timeZoneLabels';
import { getZoneOption, searchTimeZones, type ZoneOption } from './timeZoneSearch';
import { useSwitchTimeZone } from './useSwitchTimeZone';

const SHEET_HEIGHT = 680;

/** Without a query, the zones of the device and the account come first. */
function listZoneOptions(query: string, accountZone: string): ZoneOption[] {
  const matches = searchTimeZones(query);
  if (query.trim() !== '') return matches;
  const deviceZone = getDeviceTimeZone();
  return [
    { ...getZoneOption(deviceZone), description: t('settings.timeZoneOfDevice') },
    ...(accountZone === deviceZone ? [] : [getZoneOption(accountZone)]),
    ...matches.filter(({ timeZone }) => timeZone !== deviceZone && timeZone !== accountZone),
  ];
}

function TimeZoneList({ onSelect }: { onSelect: (timeZone: string) => void }): ReactNode {
  const accountZone = useFormatter().timeZone;
  const [query, setQuery] = useState('');

  function renderOption({ timeZone, city, description }: ZoneOption): ReactElement {
    // The zone data of an old OS can lack a zone of the bundled list.
    const isSupported = isValidTimeZone(timeZone);
    return (
      <ListRow
        title={city}
        subtitle={description}
        value={isSupported ? formatZoneOffset(timeZone, Date.now()) : undefined}
        selected={timeZone === accountZone}
        color={timeZone === accountZone ? 'accent' : undefined}
        disabled={!isSupported}
        chevron={false}
        onPress={() => onSelect(timeZone)}
        style={styles.padded}
      />
    );
  }

  return (
    <>
      <SearchField
        label={t('settings.timeZoneSearch')}
        value={query}
        onChangeText={setQuery}
        containerStyle={styles.padded}
      />
      <FlashList
        key={query}
        data={listZoneOptions(query, accountZone)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="textSecondary" style={styles.padded}>
            {t('settings.timeZoneNoMatch')}
          </Text>
        }
      />
    </>
  );
}

type TimeZoneSheetProps = { visible: boolean; onClose: () => void };

export function TimeZoneSheet({ visible, onClose }: TimeZoneSheetProps): ReactNode {
  const switchTimeZone = useSwitchTimeZone();
  return (
    <Sheet
      visible={visible}
      title={t('settings.timeZone')}
      subtitle={t('settings.timeZoneHint')}
      scrollable={false}
      height={SHEET_HEIGHT}
      contentStyle={styles.content}
      onClose={onClose}
    >
      <TimeZoneList
        onSelect={(timeZone) => {
          onClose();
          switchTimeZone(timeZone);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: 0, paddingBottom: 0 },
  padded: { paddingHorizontal: SCREEN_PADDING },
});
