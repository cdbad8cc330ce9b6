import { METRES_PER_DEGREE } from '@halewise/core/geo/area';
import { areaSeenBy, cameraOn } from '@halewise/core/geo/camera';
import { toRadians } from '@halewise/core/geo/point';
import { Map as PigeonMap, type PigeonProps, type TileComponent } from 'pigeon-maps';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Maps, MapSurfaceProps, Pin } from '@/src/device/maps';
import { useGlidingPoint } from '@/src/device/use-gliding-point';
import { useSize } from '@/src/ui/use-size';

const TILE_POINTS = 256;

const metresPerPointAtZoom0 = (lat: number): number =>
  (360 * METRES_PER_DEGREE * Math.cos(toRadians(lat))) / TILE_POINTS;

/** The map hands `latLngToPixel` to each of its children. */
function PinOverlay({ pin, latLngToPixel }: PigeonProps & { pin: Pin }): ReactNode {
  const { lat, lng } = useGlidingPoint(pin.point, pin.glideSeconds);
  const [left, top] = latLngToPixel?.([lat, lng]) ?? [];
  return (
    <div
      role={pin.onPress ? 'button' : 'img'}
      aria-label={pin.label}
      onClick={() => pin.onPress?.()}
      style={{ position: 'absolute', left, top, zIndex: pin.level, transform: 'translate(-50%, -50%)' }}
    >
      {pin.picture}
    </div>
  );
}

/** A pixel too large, which closes the seams at a fractional zoom. One that fails leaves the map blank, as on a phone. */
const Tile: TileComponent = ({ tile: { url, left, top, width, height }, tileLoaded }) => (
  <img
    src={url}
    alt=""
    onLoad={tileLoaded}
    onError={({ currentTarget }) => (currentTarget.style.visibility = 'hidden')}
    style={{ position: 'absolute', left, top, width: width + 1, height: height + 1, maxWidth: 'none' }}
  />
);

function Surface({ tileUrl, area, covered, pins, isInteractive, onSettle }: MapSurfaceProps): ReactNode {
  const [size, onLayout] = useSize();
  const frame = { ...size, ...covered };
  const camera = cameraOn(area, frame);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <div data-map>
        <style>{'[data-map] > div { background: none !important }'}</style>
        {size.width > 0 && (
          <PigeonMap
            key={tileUrl}
            {...size}
            center={[camera.lat, camera.lng]}
            zoom={Math.log2(metresPerPointAtZoom0(camera.lat) / camera.metresPerPoint)}
            maxZoom={20}
            provider={(x, y, z) => tileUrl.replace('{z}/{x}/{y}', `${z}/${x}/${y}`)}
            tileComponent={Tile}
            animate={false}
            zoomSnap={false}
            attribution={false}
            mouseEvents={isInteractive}
            touchEvents={isInteractive}
            onBoundsChanged={({ center: [lat, lng], zoom, initial }) => {
              if (!initial)
                onSettle(areaSeenBy({ lat, lng, metresPerPoint: metresPerPointAtZoom0(lat) / 2 ** zoom }, frame));
            }}
          >
            {pins.map((pin) => (
              <PinOverlay key={pin.key} pin={pin} />
            ))}
          </PigeonMap>
        )}
      </div>
    </View>
  );
}

export const maps: Maps = { Surface };
