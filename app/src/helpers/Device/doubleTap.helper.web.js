/** A browser counts a run of taps itself. */
export const isSecondTap = (event) => event.nativeEvent?.detail > 1;
