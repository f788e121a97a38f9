import { useEffect, useEffectEvent, useRef, type ComponentRef, type ReactNode } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';

const LOOK_EVERY_MS = 300;

/** Fills its parent, and tells when that is scrolled off the screen. It measures itself, so it works in any list. */
export function WhileInView({ onLeft, children }: { onLeft: () => void; children: ReactNode }) {
  const frame = useRef<ComponentRef<typeof View>>(null);
  const left = useEffectEvent(onLeft);

  useEffect(() => {
    // Going full screen can push the frame out too, but then the window's width changes as well.
    let seenAtWidth = Dimensions.get('window').width;
    const timer = setInterval(() => {
      frame.current?.measureInWindow((_x, top, _width, height) => {
        const screen = Dimensions.get('window');
        if (top + height > 0 && top < screen.height) seenAtWidth = screen.width;
        else if (screen.width === seenAtWidth) left();
      });
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View ref={frame} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
