import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Database from 'lucide-react-native/icons/database';
import Gem from 'lucide-react-native/icons/gem';
import Globe from 'lucide-react-native/icons/globe';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TowerControl from 'lucide-react-native/icons/tower-control';
import type { HubLink } from '@/ui/lists/link-list';

// prettier-ignore
export const APP_LINKS: HubLink[] = [
  { href: '/settings/notifications', icon: Bell, de: ['Push und Nachtruhe'], en: ['Push and night mode'] },
  { href: '/settings/home-airport', icon: TowerControl, de: ['Heimatflughafen'], en: ['Home airport'] },
  { href: '/onboarding', icon: Route, de: ['Erste Schritte'], en: ['First steps'] },
  { href: '/settings/uploads', icon: CloudUpload, de: ['Postausgang', 'Was noch gesendet wird'], en: ['Outbox', 'What is still being sent'] },
];

// prettier-ignore
export const ACCOUNT_LINKS: HubLink[] = [
  { href: '/premium', icon: Gem, de: ['Premium', 'Abo und Käufe'], en: ['Premium', 'Subscription and purchases'] },
  { href: '/settings/ads', icon: Megaphone, de: ['Anzeigen und Einwilligung'], en: ['Ads and consent'] },
  { href: '/settings/public', icon: Globe, de: ['Öffentliches Portfolio', 'Wer deine Fotos ohne Konto sieht'], en: ['Public portfolio', 'Who sees your photos without an account'] },
  { href: '/settings/email', icon: Mail, de: ['E-Mail ändern'], en: ['Change email'] },
  { href: '/settings/password', icon: KeyRound, de: ['Passwort ändern'], en: ['Change password'] },
  { href: '/settings/devices', icon: MonitorSmartphone, de: ['Angemeldete Geräte'], en: ['Signed-in devices'] },
  { href: '/settings/blocked', icon: Ban, de: ['Blockierte Mitglieder'], en: ['Blocked members'] },
  { href: '/settings/decisions', icon: Scale, de: ['Entscheidungen der Moderation'], en: ["Moderators' decisions"] },
  { href: '/settings/storage', icon: HardDrive, de: ['Speicher', 'Was deine Dateien belegen'], en: ['Storage', 'What your files take'] },
  { href: '/settings/data', icon: Database, de: ['Deine Daten', 'Export und Konto löschen'], en: ['Your data', 'Export and account deletion'] },
];

// prettier-ignore
export const STAFF_LINKS: HubLink[] = [
  { href: '/admin', icon: ShieldCheck, de: ['Verwaltung', 'Meldungen, Inhalte und Betrieb'], en: ['Administration', 'Reports, content and operations'] },
];

// prettier-ignore
export const ABOUT_LINKS: HubLink[] = [
  { href: '/legal/terms', icon: BookOpen, de: ['Nutzungsbedingungen'], en: ['Terms of use'] },
  { href: '/legal/privacy', icon: LockKeyhole, de: ['Datenschutz'], en: ['Privacy'] },
  { href: '/legal/imprint', icon: Info, de: ['Impressum'], en: ['Legal notice'] },
  { href: '/settings/credits', icon: Heart, de: ['Daten und Bibliotheken'], en: ['Data and libraries'] },
];
