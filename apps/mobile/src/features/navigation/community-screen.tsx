import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Moon from 'lucide-react-native/icons/moon';
import Radio from 'lucide-react-native/icons/radio';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useOffers } from '@/features/launch';
import { Screen } from '@/ui/layout/screen';
import { LinkList, type HubLink } from '@/ui/lists/link-list';
import { useTexts } from './texts';

// prettier-ignore
const PEOPLE: HubLink[] = [
  { href: '/chat', icon: MessageCircle, de: ['Chat', 'Nachrichten und Gruppen'], en: ['Chat', 'Messages and groups'] },
  { href: '/forum', icon: MessagesSquare, de: ['Forum', 'Fragen und Fachsimpeln'], en: ['Forum', 'Questions and shop talk'] },
  { href: '/polls', icon: ChartBar, de: ['Umfragen', 'Abstimmen und selbst fragen'], en: ['Polls', 'Vote, or ask your own'] },
  { href: '/friends', icon: UserPlus, de: ['Freunde', 'Suche, Anfragen, wem du folgst'], en: ['Friends', 'Search, requests, whom you follow'] },
];

// prettier-ignore
const PROGRAMME: HubLink[] = [
  { href: '/events', icon: CalendarDays, de: ['Events', 'Treffen planen und zusagen'], en: ['Events', 'Plan and join meet-ups'] },
  { href: '/live', icon: Radio, de: ['Live', 'Streams und Sendeplan'], en: ['Live', 'Streams and schedule'] },
  { href: '/lounge', icon: Moon, de: ['Lounge', 'Ab 19 Uhr: Musik und Chat'], en: ['Lounge', 'From 19:00: music and chat'] },
];

interface CommunityScreenProps {
  channels: ReactNode;
  badges: Record<string, ReactNode>;
}

/** Only what members say to each other. Planning belongs to Today, and collecting to the profile. */
export function CommunityScreen({ channels, badges }: CommunityScreenProps) {
  const t = useTexts();
  const { streams } = useOffers();
  return (
    <Screen tab title={t('community')}>
      {channels}
      <LinkList links={PEOPLE} badges={badges} />
      <LinkList links={PROGRAMME.filter(({ href }) => streams || href !== '/live')} />
    </Screen>
  );
}
