import type { Language } from '@spotter/domain/account/member';
import type { ReactNode } from 'react';
import { useLanguage } from '@/platform/language/texts';
import { Card } from '../layout/card';
import type { IconType } from '../pictures/icon';
import { Row } from './row';

/** Each language has a title and, if it helps, a line below. */
export type HubLink = { href: string; icon: IconType } & Record<Language, [title: string, subtitle?: string]>;

export function LinkList({ links, badges }: { links: HubLink[]; badges?: Record<string, ReactNode> }) {
  const language = useLanguage();
  if (links.length === 0) return null;
  return (
    <Card list>
      {links.map(({ href, icon, [language]: [title, subtitle] }) => (
        <Row key={href} href={href} icon={icon} title={title} subtitle={subtitle} badge={badges?.[href]} />
      ))}
    </Card>
  );
}
