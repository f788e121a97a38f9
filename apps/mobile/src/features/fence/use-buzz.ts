import { identityOf, WARNING_MS, type Pass } from '@spotter/domain/fence/passes';
import { dotted } from '@spotter/domain/text/dotted';
import { useEffect, useEffectEvent, useRef } from 'react';
import { haptics } from '@/platform/device/haptics';
import { usePreferences } from '@/platform/device/preferences';
import { toast } from '@/platform/device/toast';
import { useInSight } from '@/platform/hooks/use-in-sight';
import type { Scene } from './scene';
import { useTexts } from './texts';
import { useWords } from './words';

/** Once for each special aircraft's landing or take-off, however its estimate moves and whichever source has it. */
export function useBuzz(scene: Scene, passes: Pass[]) {
  const t = useTexts();
  const words = useWords(scene);
  const inSight = useInSight();
  const told = useRef(new Set<string>());

  const warn = useEffectEvent((now: number) => {
    for (const pass of passes) {
      const { isSpecial, livery } = identityOf(pass, scene.fence);
      const key = `${words.name(pass)} ${pass.direction}`;
      if (
        !isSpecial ||
        pass.isOver ||
        pass.time < now ||
        pass.time - now > WARNING_MS ||
        told.current.has(key)
      )
        continue;
      told.current.add(key);
      toast.info(t('soon', { what: dotted(words.name(pass), livery, ...words.why(pass)) }));
      if (!usePreferences.getState().quietFence) haptics.buzz();
    }
  });
  useEffect(() => {
    if (inSight) warn(scene.now);
  }, [inSight, scene.now]);
}
