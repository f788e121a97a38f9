import type * as MapLibre from 'maplibre-gl';
import { useEffect, useState, type FocusEvent } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from './types';

interface WebMarkerProps {
  library: typeof MapLibre;
  map: MapLibre.Map;
  marker: MapMarker;
}

const BARE = { display: 'flex', padding: 0, border: 0, borderRadius: 22, background: 'none' };

/** A real button in the page, so that the keyboard and screen readers reach it. */
export function WebMarker({
  library,
  map,
  marker: { lat, lng, label, content, selected, onPress },
}: WebMarkerProps) {
  const [pin] = useState(() => {
    const element = document.createElement('div');
    element.setAttribute('role', 'none');
    return new library.Marker({ element }).setLngLat({ lat, lng });
  });

  useEffect(() => {
    pin.addTo(map).getElement().removeAttribute('aria-label');
    return () => void pin.remove();
  }, [pin, map]);

  useEffect(() => {
    pin
      .setLngLat({ lat, lng })
      .getElement()
      .style.setProperty('z-index', selected ? '1' : '0');
  }, [pin, lat, lng, selected]);

  // Voice control goes by what a pin shows, such as its price, so its name must hold that.
  useEffect(() => {
    const button = pin.getElement().querySelector('button');
    if (!button) return;
    const shown = button.textContent;
    button.ariaLabel = label.includes(shown) ? label : `${label}, ${shown}`;
  }, [pin, label, content, onPress]);

  function bringIntoView({ currentTarget }: FocusEvent<HTMLElement>) {
    if (currentTarget.matches(':focus-visible')) map.easeTo({ center: { lat, lng } });
  }

  return createPortal(
    onPress ? (
      <button
        type="button"
        aria-current={selected}
        style={{ ...BARE, cursor: 'pointer' }}
        onClick={onPress}
        onFocus={bringIntoView}
      >
        {content}
      </button>
    ) : (
      <div role="img" aria-label={label} aria-hidden={!label} style={BARE}>
        {content}
      </div>
    ),
    pin.getElement(),
  );
}
