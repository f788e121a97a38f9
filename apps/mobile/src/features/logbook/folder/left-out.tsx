import { useFormat } from '@/platform/language/format';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import type { LeftOut } from './scan-folder';
import { ShortList } from './short-list';
import { useTexts } from './texts';

export function LeftOutFiles({ title, files }: { title: string; files: LeftOut[] }) {
  const t = useTexts();
  const format = useFormat();
  if (files.length === 0) return null;
  return (
    <Section title={title} aside={format.number(files.length)}>
      <ShortList
        items={files}
        rowOf={({ path, reason }) => (
          <Row key={path} title={path.replace(/^.*?\//, '')} subtitle={t(reason)} />
        )}
      />
    </Section>
  );
}
