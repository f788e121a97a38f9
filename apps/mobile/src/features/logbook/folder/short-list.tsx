import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { useCommonTexts } from '@/ui/texts';

const AT_FIRST = 4;
const MORE = 50;

/** The first few of what may be thousands. */
export function ShortList<Item>({ items, rowOf }: { items: Item[]; rowOf: (item: Item) => ReactNode }) {
  const common = useCommonTexts();
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <>
      <Card list>{items.slice(0, shown).map(rowOf)}</Card>
      {items.length > shown && (
        <Button variant="text" label={common('more')} onPress={() => setShown(shown + MORE)} />
      )}
    </>
  );
}
