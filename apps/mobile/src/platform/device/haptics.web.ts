export const haptics = {
  select() {},
  tap() {},
  success() {},
  buzz() {
    // Safari cannot, and the others only once the page has been touched.
    if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate([400, 200, 400]);
  },
};
