import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Images from 'lucide-react-native/icons/images';
import Luggage from 'lucide-react-native/icons/luggage';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Radio from 'lucide-react-native/icons/radio';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useOffers } from '@/features/launch';
import { Screen } from '@/ui/layout/screen';
import { LinkList, type HubLink } from '@/ui/lists/link-list';
import { useTexts } from './texts';

// prettier-ignore
const PEOPLE: HubLink[] = [
  { href: '/chat', icon: MessageCircle, de: ['Chat', 'Nachrichten und Gruppen'], en: ['Chat', 'Messages and groups'] },
  { href: '/channels', icon: Megaphone, de: ['Flughafen-Kanäle', 'Tipps, Fotos von heute, was gerade los ist'], en: ['Airport channels', "Tips, today's photos, what is going on"] },
  { href: '/forum', icon: MessagesSquare, de: ['Forum', 'Fragen, Tipps und Fachsimpeln'], en: ['Forum', 'Questions, tips and shop talk'] },
  { href: '/polls', icon: ChartBar, de: ['Umfragen', 'Abstimmen und selbst fragen'], en: ['Polls', 'Vote, or ask your own'] },
  { href: '/friends', icon: UserPlus, de: ['Freunde', 'Spotter finden, Anfragen beantworten'], en: ['Friends', 'Find spotters, answer requests'] },
  { href: '/following', icon: UserCheck, de: ['Folgen', 'Wem du folgst und wer dir folgt'], en: ['Following', 'Whom you follow, and who follows you'] },
];

// prettier-ignore
const AIRCRAFT: HubLink[] = [
  { href: '/collection', icon: Images, de: ['Flugzeuge', 'Die Sammlung der Community'], en: ['Aircraft', "The community's collection"] },
  { href: '/liveries', icon: Sparkles, de: ['Sonderlackierungen', 'Die Liste für deine Alarme'], en: ['Special liveries', 'The list behind your alerts'] },
  { href: '/logbook', icon: NotebookPen, de: ['Logbuch', 'Deine Sichtungen, Import und Export'], en: ['Logbook', 'Your sightings, import and export'] },
  { href: '/trips', icon: Luggage, de: ['Community-Flüge', 'Wer wann wohin fliegt'], en: ['Community flights', 'Who flies where, and when'] },
  { href: '/receivers', icon: RadioTower, de: ['Empfänger', 'Abdeckung, eigenen ADS-B-Empfänger teilen'], en: ['Receivers', 'Coverage, share your ADS-B receiver'] },
];

// prettier-ignore
const PROGRAMME: HubLink[] = [
  { href: '/events', icon: CalendarDays, de: ['Events', 'Treffen planen und zusagen'], en: ['Events', 'Plan and join meet-ups'] },
  { href: '/live', icon: Radio, de: ['Live', 'Streams und Sendeplan'], en: ['Live', 'Streams and schedule'] },
  { href: '/lounge', icon: Moon, de: ['Lounge', 'Ab 19 Uhr: Musik und Chat'], en: ['Lounge', 'From 19:00: music and chat'] },
];

export function CommunityScreen({ badges }: { badges: Record<string, ReactNode> }) {
  const t = useTexts();
  const { streams } = useOffers();
  return (
    <Screen tab title={t('community')}>
      <LinkList links={PEOPLE} badges={badges} />
      <LinkList links={AIRCRAFT} />
      <LinkList links={PROGRAMME.filter(({ href }) => streams || href !== '/live')} />
    </Screen>
  );
}
