import { addDisplacement } from '@nowlane/core';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { useTheme } from '../../theme';
import { RadiusDiagram } from './RadiusDiagram';
import { MAP_HEIGHT, MAP_SPAN_M, type RegionMapProps } from './regionMapProps';

/** On Android, `MapView` crashes without a Google Maps key. */
function canShowMap(): boolean {
  const plugin = Constants.expoConfig?.plugins?.find(([name]) => name === 'react-native-maps');
  return Platform.OS === 'ios' || Boolean(plugin?.[1]?.androidGoogleMapsApiKey);
}

export function RegionMap(props: RegionMapProps): ReactNode {
  const { colors, scheme } = useTheme();
  if (!canShowMap()) return <RadiusDiagram {...props} />;

  const { region, label, onMove } = props;
  const center = { latitude: region.lat, longitude: region.lng };
  const delta = addDisplacement({ lat: 0, lng: 0 }, { eastM: 0, northM: MAP_SPAN_M }).lat;
  return (
    <MapView
      aria-label={label}
      initialRegion={{ ...center, latitudeDelta: delta, longitudeDelta: delta }}
      userInterfaceStyle={scheme}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onMove({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      style={styles.map}
    >
      <Circle
        center={center}
        radius={region.radiusM}
        strokeColor={colors.accent}
        fillColor={colors.accentBackground}
      />
      <Marker coordinate={center} pinColor={colors.accent} />
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT } });
