import { awaitsItsDay, refuseEarlyPlay } from './earlyPlay.js';
import { claimAcrossFlights, flightAfterMove, scoreAcrossFlights } from './formerFlights.js';
import { startFlight } from './startFlight.js';

/** What the routes of a round need when it is a tournament's flight. They are handed it as `app.flightPlay`. */
export const flightPlay = {
  startFlight,
  awaitsItsDay,
  refuseEarlyPlay,
  scoreAcrossFlights,
  claimAcrossFlights,
  flightAfterMove,
};
