import { openSettings } from '../../helpers/Device/phoneSettings.helper';
import { Button, Notice, Row } from '../Common';

/** Says why there is no position. `outcome` finishes the sentence with what the golfer gets instead. */
export default function LocationNotice({ status, outcome }) {
  if (status === 'locating') return <Notice icon="crosshairs-gps" message="Finding where you are…" />;
  if (status !== 'denied' && status !== 'unavailable') return null;
  const cause = status === 'denied' ? 'Location is off' : 'Your location could not be found';
  return (
    <Notice tint="warning" icon="map-marker-off-outline" message={`${cause}, so ${outcome}.`}>
      <Row wrap>
        <Button compact kind="secondary" label="Open settings" onPress={openSettings} />
      </Row>
    </Notice>
  );
}
