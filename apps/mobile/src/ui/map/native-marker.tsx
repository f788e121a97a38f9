import { useRef, type ComponentRef } from 'react';
import { Platform } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import { PictureShown } from '../pictures/picture-shown';

/** Android's map shows a snapshot of a marker's views, which a photo that loads later does not renew. */
export function NativeMarker({ children, ...props }: MapMarkerProps) {
  const marker = useRef<ComponentRef<typeof Marker>>(null);
  const redraw = () => marker.current?.redraw();
  return (
    <Marker ref={marker} {...props}>
      <PictureShown value={Platform.OS === 'android' ? redraw : undefined}>{children}</PictureShown>
    </Marker>
  );
}
