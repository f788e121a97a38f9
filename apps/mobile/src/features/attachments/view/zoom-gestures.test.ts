import { zoomGestures } from './zoom-gestures';

jest.useFakeTimers();

const stage = { width: 400, height: 800 };
const photo = { width: 400, height: 200 };

function viewer() {
  const onSwipe = jest.fn();
  const { handlers, transform } = zoomGestures({ stage, photo, maxScale: 8, onZoom: () => {}, onSwipe });
  const touch = (fingers, timestamp = 1000) => ({
    nativeEvent: { timestamp, touches: fingers.map(([pageX, pageY]) => ({ pageX, pageY })) },
  });
  return {
    onSwipe,
    /** Puts the fingers down, moves them through the other steps, and leaves them there. */
    hold([first, ...steps]) {
      handlers.onResponderGrant(touch(first));
      for (const fingers of steps) handlers.onResponderMove(touch(fingers));
    },
    lift: () => handlers.onResponderRelease(touch([])),
    shown: () => JSON.parse(JSON.stringify(Object.assign({}, ...transform))),
  };
}

test('a pinch keeps the point between the fingers where it is', () => {
  const { hold, shown } = viewer();
  // prettier-ignore
  hold([[[280, 400]], [[280, 400], [320, 400]], [[260, 400], [340, 400]]]);
  expect(shown()).toEqual({ scale: 2, translateX: -100, translateY: 0 });
});

test('a zoomed photo stops at its edge, and dragging it is no swipe', () => {
  const { hold, lift, shown, onSwipe } = viewer();
  // prettier-ignore
  hold([[[190, 400], [210, 400]], [[0, 400], [400, 400]], [[200, 400]], [[9000, -9000]]]);
  expect(shown()).toEqual({ scale: 8, translateX: 1400, translateY: -400 });
  lift();
  expect(onSwipe).not.toHaveBeenCalled();
});

test.each([
  [[50, 410], [['left']]],
  [[350, 390], [['right']]],
  [[210, 600], [['vertical']]],
  [[230, 400], []],
])('a drag of the fitted photo to %j swipes %j', (end, swipes) => {
  const { hold, lift, onSwipe } = viewer();
  hold([[[200, 400]], [end]]);
  lift();
  expect(onSwipe.mock.calls).toEqual(swipes);
});
