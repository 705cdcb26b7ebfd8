import { openSettings } from '../../helpers/phoneSettings.helper';
import { Button, Notice } from '../Common';

/** Says why there is no position. `outcome` finishes the sentence with what the golfer gets instead. */
export default function LocationNotice({ status, outcome }) {
  if (status === 'locating') return <Notice icon="crosshairs-gps" message="Finding where you are…" />;
  if (status === 'unavailable')
    return <Notice tint="warning" message={`Your location could not be found, so ${outcome}.`} />;
  if (status !== 'denied') return null;
  return (
    <Notice tint="warning" icon="map-marker-off-outline" message={`Location is off, so ${outcome}.`}>
      <Button compact kind="secondary" label="Open settings" onPress={openSettings} />
    </Notice>
  );
}
