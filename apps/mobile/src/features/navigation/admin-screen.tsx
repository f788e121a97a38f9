import { canModerate } from '@spotter/domain/account/member';
import Bug from 'lucide-react-native/icons/bug';
import Flag from 'lucide-react-native/icons/flag';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Moon from 'lucide-react-native/icons/moon';
import Radar from 'lucide-react-native/icons/radar';
import Radio from 'lucide-react-native/icons/radio';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useMe } from '@/platform/session/me';
import { Screen } from '@/ui/layout/screen';
import { LinkList, type HubLink } from '@/ui/lists/link-list';
import { NotFound } from '@/ui/status/state-view';
import { useTexts } from './texts';

// prettier-ignore
const LAUNCH: HubLink[] = [
  { href: '/admin/launch', icon: ListChecks, de: ['Startcheck', 'Was Mitgliedern noch fehlt'], en: ['Launch checklist', 'What members are still missing'] },
];

// prettier-ignore
const FOR_MODERATORS: HubLink[] = [
  { href: '/admin/reports', icon: Flag, de: ['Meldungen', 'Prüfen, entfernen, freigeben'], en: ['Reports', 'Review, remove, keep'] },
  { href: '/admin/liveries', icon: Sparkles, de: ['Sonderlackierungen', 'Vorschläge prüfen, Import und Export'], en: ['Special liveries', 'Verify proposals, import and export'] },
  { href: '/admin/spots', icon: MapPinned, de: ['Spots', 'Setzen und importieren'], en: ['Spots', 'Place and import'] },
  { href: '/admin/receivers', icon: RadioTower, de: ['Empfänger', 'Freigeben und sperren'], en: ['Receivers', 'Approve and revoke'] },
  { href: '/admin/members', icon: Users, de: ['Mitglieder', 'Rollen und Sperren'], en: ['Members', 'Roles and suspensions'] },
  { href: '/admin/forum', icon: MessagesSquare, de: ['Forum', 'Kategorien verwalten'], en: ['Forum', 'Manage categories'] },
  { href: '/admin/log', icon: ScrollText, de: ['Protokoll', 'Wer was geändert hat'], en: ['Log', 'Who changed what'] },
];

// prettier-ignore
const FOR_ADMINS: HubLink[] = [
  { href: '/admin/ads', icon: Megaphone, de: ['Eigene Anzeigen', 'Was zwischen den Beiträgen steht'], en: ['House ads', 'What stands between the posts'] },
  { href: '/admin/flights', icon: Radar, de: ['Flugdaten', 'Zustand der Quellen, jetzt scannen'], en: ['Flight data', 'Health of the sources, scan now'] },
  { href: '/admin/relays', icon: Send, de: ['Telegram und Discord', 'Highlights und Tipps weitergeben'], en: ['Telegram and Discord', 'Pass on highlights and tips'] },
  { href: '/admin/streams', icon: Radio, de: ['Streams', 'Sendeplan und Live-Status'], en: ['Streams', 'Schedule and live state'] },
  { href: '/admin/runways', icon: Wind, de: ['Pistennutzung', 'Grundlage für „Wo stehen?“'], en: ['Runway use', 'The basis of "Where to stand"'] },
  { href: '/admin/lounge', icon: Moon, de: ['Lounge', 'Video und Musik'], en: ['Lounge', 'Video and music'] },
  { href: '/admin/storage', icon: HardDrive, de: ['Speicher', 'Kontingente, freier Platz, Backup'], en: ['Storage', 'Quotas, free space, backup'] },
  { href: '/admin/jobs', icon: TriangleAlert, de: ['Fehlgeschlagene Jobs'], en: ['Failed jobs'] },
  { href: '/admin/crashes', icon: Bug, de: ['Abstürze', 'Fehler, die die Apps gemeldet haben'], en: ['Crashes', 'Errors that the apps have reported'] },
];

export function AdminScreen({ badges }: { badges: Record<string, ReactNode> }) {
  const t = useTexts();
  const { role } = useMe();
  return (
    <Screen title={t('admin')}>
      {role === 'admin' && <LinkList links={LAUNCH} badges={badges} />}
      <LinkList links={FOR_MODERATORS} badges={badges} />
      {role === 'admin' && <LinkList links={FOR_ADMINS} />}
    </Screen>
  );
}

/** Stands before every route under `admin/`, so that none opens by its address for a role that the hub hides it from. */
export default function StaffGate({ route, children }: { route: string; children: ReactNode }) {
  const t = useTexts();
  const { role } = useMe();
  const needsAdmin = [...LAUNCH, ...FOR_ADMINS].some(({ href }) => href === `/${route}`);
  if (needsAdmin ? role === 'admin' : canModerate(role)) return children;
  return (
    <Screen title={t('admin')}>
      <NotFound text={t(needsAdmin ? 'adminsOnly' : 'staffOnly')} />
    </Screen>
  );
}
