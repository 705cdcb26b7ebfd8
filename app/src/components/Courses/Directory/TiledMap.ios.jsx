import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import MapView, { Marker, UrlTile } from 'react-native-maps';
import TILES from '../../../../assets/map-tiles.json';
import { GOLFER_MARK, MAP_CREDIT, MAP_ZOOM } from '../../../constants/map.constants';
import { markerFace, placesInView, regionOfBounds, viewOfRegion } from '../../../helpers/Courses/mapView.helper';
import { unpackTiles } from '../../../helpers/Device/tileFiles.helper';
import layout from '../../../styles/Common/layout.styles';
import styles from '../../../styles/Courses/map.styles';
import { Text } from '../../Common';

function PlaceNames({ view }) {
  return placesInView(TILES.places, view).map(({ name, lat, lng }) => (
    <Marker key={`${lat},${lng}`} coordinate={{ latitude: lat, longitude: lng }} zIndex={-2} pointerEvents="none">
      <Text aria-hidden variant="caption" tone="second" allowFontScaling={false} style={styles.placeName}>
        {name}
      </Text>
    </Marker>
  ));
}

/** Apple's map view, with the bundled tiles in place of Apple's own. */
export default function TiledMap({ markers, frame, position, chosenId, onView, onPress }) {
  const map = useRef(null);
  const { width } = useWindowDimensions();
  const [urlTemplate] = useState(unpackTiles);
  const [firstRegion] = useState(() => regionOfBounds(frame));
  const [view, setView] = useState(null);

  function report(region) {
    const seen = viewOfRegion(region, width);
    setView(seen);
    onView(seen);
  }

  useEffect(() => {
    map.current.animateToRegion(regionOfBounds(frame));
  }, [frame]);

  return (
    <>
      <MapView
        ref={map}
        style={layout.fill}
        initialRegion={firstRegion}
        maxZoomLevel={MAP_ZOOM.closest + 1}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={() => report(firstRegion)}
        onRegionChangeComplete={report}
        onPress={({ nativeEvent: { action, coordinate } }) =>
          action !== 'marker-press' && onPress(null, { lat: coordinate.latitude, lng: coordinate.longitude })
        }
      >
        <UrlTile urlTemplate={urlTemplate} maximumNativeZ={MAP_ZOOM.drawn} shouldReplaceMapContent />
        {view && <PlaceNames view={view} />}
        {position && (
          <Marker coordinate={{ latitude: position.lat, longitude: position.lng }} zIndex={-1}>
            <View accessible role="img" aria-label={GOLFER_MARK.label} style={styles.golfer}>
              <View style={styles.golferDot} />
            </View>
          </Marker>
        )}
        {markers.map((marker) => {
          const { key, label, text, size } = markerFace(marker);
          const look = [
            styles.pin,
            { width: size, height: size },
            marker.course && styles.coursePin,
            key === chosenId && styles.chosenPin,
          ];
          return (
            <Marker
              key={key}
              coordinate={{ latitude: marker.lat, longitude: marker.lng }}
              stopPropagation
              onPress={() => onPress(marker)}
            >
              <View accessible role="button" aria-label={label} style={styles.pinTarget}>
                <View style={look}>
                  <Text variant="tag" tone="onDark" allowFontScaling={false}>
                    {text}
                  </Text>
                </View>
              </View>
            </Marker>
          );
        })}
      </MapView>
      <Text variant="caption" tone="second" allowFontScaling={false} style={styles.credit}>
        {MAP_CREDIT}
      </Text>
    </>
  );
}
