import { useRef, useState, type ReactNode } from 'react';
import { Button } from '../controls/button';
import { useTexts } from './texts';
import type { MapPadding } from './types';

const FEW_PINS = 5;

interface SkippableProps {
  pins: number;
  padding: MapPadding;
  children: ReactNode;
}

/** Lets the keyboard pass a map's pins in one step. The button shows only while it has the focus. */
export function Skippable({ pins, padding, children }: SkippableProps) {
  const t = useTexts();
  const end = useRef<HTMLDivElement>(null);
  const [focused, setFocused] = useState(false);
  const place = { position: 'absolute', zIndex: 2, top: padding.top + 16, left: padding.left + 16 } as const;
  return (
    <>
      {pins > FEW_PINS && (
        <div
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={focused ? place : { ...place, clipPath: 'inset(50%)' }}
        >
          <Button compact label={t('skip')} onPress={() => end.current?.focus()} />
        </div>
      )}
      {children}
      <div ref={end} tabIndex={-1} />
    </>
  );
}
