/** A phone already presses a button the moment the finger lifts. */
export const pressOnLift = () => ({});
