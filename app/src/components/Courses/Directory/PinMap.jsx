import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { MAP_ZOOM, WHOLE_WORLD } from '../../../constants/map.constants';
import { boundsAround } from '../../../helpers/Courses/mapView.helper';
import useCourseMap from '../../../hooks/Courses/useCourseMap';
import styles from '../../../styles/Courses/map.styles';
import { Button, Stack, Text } from '../../Common';
import TiledMap from './TiledMap';

/** A tap from far out could be many miles wrong, so it only closes in. */
export default function PinMap({ country, place, onPlace }) {
  const ofCountry = useCourseMap({ country }).frame;
  const [pin, setPin] = useState(place);
  const [closeUp, setCloseUp] = useState(place && boundsAround(place));
  const [isClose, setClose] = useState(false);
  const markers = useMemo(() => (pin ? [{ ...pin, count: 1, course: { id: 'pin', name: 'Your pin' } }] : []), [pin]);

  function tap(point) {
    if (isClose) setPin(point);
    else setCloseUp(boundsAround(point));
  }

  return (
    <>
      <View style={styles.frame}>
        <TiledMap
          markers={markers}
          frame={closeUp ?? ofCountry ?? WHOLE_WORLD}
          chosenId="pin"
          onView={({ zoom }) => setClose(zoom >= MAP_ZOOM.closest - 1)}
          onPress={(_marker, point) => point && tap(point)}
          dom={{ scrollEnabled: false }}
        />
      </View>
      <Stack gap="sm" style={styles.pinBar}>
        <Text variant="small" tone="second" centred>
          {isClose ? 'Tap where the course is.' : 'Tap near the course to close in.'}
        </Text>
        <Button label="Use this place" disabled={!pin} onPress={() => onPlace(pin)} />
      </Stack>
    </>
  );
}
