/** The browser counts clicks and taps by the system's own measure. */
export const isSecondTap = (event?: { nativeEvent?: UIEvent }) => event?.nativeEvent?.detail === 2;
