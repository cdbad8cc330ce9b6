import { METRES_PER_DEGREE, type Area } from '@halewise/core/geo/area';
import { areaSeenBy, cameraOn, type Frame } from '@halewise/core/geo/camera';
import { toRadians } from '@halewise/core/geo/point';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type LayoutRectangle } from 'react-native';
import NativeMap, { Marker, UrlTile, type Region } from 'react-native-maps';
import type { Maps, MapSurfaceProps, Pin } from '../maps';
import { useGlidingPoint } from '../use-gliding-point';

const TILE_PIXELS = 512;
const MIDDLE = { x: 0.5, y: 0.5 };

const metresPerDegreeEast = (lat: number): number => METRES_PER_DEGREE * Math.cos(toRadians(lat));

function regionOf(area: Area, frame: Frame): Region {
  const { lat, lng, metresPerPoint } = cameraOn(area, frame);
  return {
    latitude: lat,
    longitude: lng,
    // MapKit throws on a region that reaches past a pole or round the world.
    latitudeDelta: Math.min((frame.height * metresPerPoint) / METRES_PER_DEGREE, 2 * (89 - Math.abs(lat))),
    longitudeDelta: Math.min((frame.width * metresPerPoint) / metresPerDegreeEast(lat), 180),
  };
}

function areaOf({ latitude, longitude, longitudeDelta }: Region, frame: Frame): Area {
  // Android subtracts west from east, which is negative across the date line.
  const degreesAcross = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const metresPerPoint = (degreesAcross * metresPerDegreeEast(latitude)) / frame.width;
  return areaSeenBy({ lat: latitude, lng: longitude, metresPerPoint }, frame);
}

function PinMarker({ pin }: { pin: Pin }): ReactNode {
  const { point, label, picture, level, glideSeconds, onPress } = pin;
  // The library's own glide drops a point that comes during another on iOS, and Android forgets it off screen.
  const { lat, lng } = useGlidingPoint(point, glideSeconds);

  return (
    <Marker coordinate={{ latitude: lat, longitude: lng }} anchor={MIDDLE} zIndex={level} onPress={() => onPress?.()}>
      <View accessible aria-label={label} collapsable={false}>
        {picture}
      </View>
    </Marker>
  );
}

function FramedMap(props: MapSurfaceProps & { frame: Frame }): ReactNode {
  const { tileUrl, area, frame, pins, isInteractive, moveMs, onSettle } = props;
  const map = useRef<NativeMap>(null);
  const settledOn = useRef<Area>(null);
  const [isReady, setIsReady] = useState(false);

  const showArea = useEffectEvent(() => {
    if (area !== settledOn.current) map.current?.animateToRegion(regionOf(area, frame), moveMs);
  });
  useEffect(() => {
    if (isReady) showArea();
  }, [isReady, area.lat, area.lng, area.radius]);

  function report(region: Region): void {
    if (!isReady) return;
    settledOn.current = areaOf(region, frame);
    onSettle(settledOn.current);
  }

  return (
    <NativeMap
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(area, frame)}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={report}
    >
      <UrlTile key={tileUrl} urlTemplate={tileUrl} tileSize={TILE_PIXELS} shouldReplaceMapContent />
      {pins.map((pin) => (
        <PinMarker key={pin.key} pin={pin} />
      ))}
    </NativeMap>
  );
}

function Surface(props: MapSurfaceProps): ReactNode {
  const [size, setSize] = useState<LayoutRectangle>();
  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={props.isInteractive ? 'auto' : 'none'}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && <FramedMap {...props} frame={{ ...size, ...props.covered }} />}
    </View>
  );
}

// Android's map view crashes without a Google key, even though every tile is ours.
const canShowMap = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const maps: Maps = { Surface: canShowMap ? Surface : null };
