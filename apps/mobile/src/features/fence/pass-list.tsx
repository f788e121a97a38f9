import type { Pass } from '@spotter/domain/fence/passes';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { EmptyState } from '@/ui/status/state-view';
import { NextCard } from './next-card';
import { PassRow } from './pass-row';
import type { Scene } from './scene';
import { useTexts } from './texts';
import { isOverdue } from './words';

const COMING_ROWS = 8;

interface PassListProps {
  scene: Scene;
  passes: Pass[];
  onOpen: (pass: Pass) => void;
}

/** The one that has just gone stays on top, since it is logged once the camera is down. */
export function PassList({ scene, passes, onOpen }: PassListProps) {
  const t = useTexts();
  const isBehind = (pass: Pass) => pass.isOver || isOverdue(pass, scene.now);
  const [last, ...earlier] = passes.filter(isBehind).reverse();
  const [next, ...later] = passes.filter((pass) => !isBehind(pass));
  const rows = (shown: Pass[]) => (
    <Card list>
      {shown.map((pass) => (
        <PassRow key={pass.key} brief={pass === last} scene={scene} pass={pass} onOpen={() => onOpen(pass)} />
      ))}
    </Card>
  );
  return (
    <>
      {last && rows([last])}
      {next ? (
        <NextCard key={next.key} scene={scene} pass={next} onOpen={() => onOpen(next)} />
      ) : (
        <EmptyState
          text={t('nothing')}
          action={{ label: t('toReceivers'), variant: 'secondary', href: '/receivers' }}
        />
      )}
      {later.length > 0 && <Section title={t('after')}>{rows(later.slice(0, COMING_ROWS))}</Section>}
      {earlier.length > 0 && <Section title={t('before')}>{rows(earlier)}</Section>}
    </>
  );
}
