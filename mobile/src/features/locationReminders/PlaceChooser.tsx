import { buildDelete, listSavedPlaces, type Coordinates } from '@nowlane/core';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { SheetRow } from '../../components/SheetRow';
import { t } from '../../i18n';
import { useServices } from '../../services/services';
import { useAccountQuery } from '../../store/hooks';
import { SPACING } from '../../theme';
import { useCommit } from '../undo/useCommit';

/** `name` is empty for the current position. */
export type SelectedPlace = Coordinates & { name: string };

export function PlaceChooser({
  onChoose,
}: {
  onChoose: (place: SelectedPlace) => void;
}): ReactNode {
  const commit = useCommit();
  const { places, locator } = useServices();
  const savedPlaces = useAccountQuery(({ rows }) => listSavedPlaces(rows));
  const [text, setText] = useState('');
  const query = text.trim();
  const search = useQuery({
    queryKey: ['places', query],
    queryFn: async () => (query ? places.searchPlaces(query) : null),
    placeholderData: keepPreviousData,
  });
  const position = useMutation({ mutationFn: locator.getCurrentPosition });

  function chooseCurrentPosition(): void {
    position.mutate(undefined, { onSuccess: (center) => onChoose({ ...center, name: '' }) });
  }

  return (
    <>
      <SearchField
        label={t('locationReminders.search')}
        placeholder={t('locationReminders.search')}
        value={text}
        onChangeText={setText}
      />
      <View style={styles.results}>
        {search.data?.map((place) => (
          <SheetRow
            key={`${place.lat} ${place.lng}`}
            icon="map-pin"
            title={place.name}
            subtitle={place.locality}
            onPress={() => onChoose(place)}
          />
        ))}
        {search.data?.length === 0 && (
          <Banner icon="search" message={t('locationReminders.noResults', { query })} />
        )}
        <SheetRow
          icon="navigation"
          color="accent"
          title={t('locationReminders.currentPosition')}
          value={position.isPending ? t('locationReminders.locating') : undefined}
          onPress={chooseCurrentPosition}
        />
        {position.isError && (
          <Banner tone="warning" message={t('locationReminders.positionFailed')} />
        )}
      </View>
      {savedPlaces.length > 0 && (
        <>
          <SectionHeader title={t('locationReminders.savedPlaces')} />
          <ChipRow>
            {savedPlaces.map((place) => (
              <Chip
                key={place.id}
                icon="map-pin"
                label={place.name}
                removeLabel={t('locationReminders.removePlace', { name: place.name })}
                onPress={() => onChoose(place)}
                onRemove={() =>
                  commit(() => [buildDelete('savedPlace', place.id)], {
                    message: t('locationReminders.placeRemoved'),
                  })
                }
              />
            ))}
          </ChipRow>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ results: { marginTop: SPACING.sm } });
