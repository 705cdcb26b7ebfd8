import { useKeepLostFlight } from '../../hooks/Tournaments/useFlights';
import { Button, Notice } from '../Common';

/** For scores made in a tournament that has since been deleted, or from which the golfer was removed. */
export default function LostFlightNotice({ flight }) {
  const { keep, isKeeping } = useKeepLostFlight(flight.id);
  return (
    <Notice
      tint="warning"
      message={`The tournament at ${flight.courseName} was deleted, or you are no longer in it. Your scores are still on this phone.`}
    >
      <Button compact label="Keep as my own round" busy={isKeeping} onPress={keep} />
    </Notice>
  );
}
