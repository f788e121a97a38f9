import UserPlus from 'lucide-react-native/icons/user-plus';
import { LinkList, type HubLink } from '@/ui/link-list';
import { Screen } from '@/ui/screen';
import { useTexts } from './texts';

// prettier-ignore
const PEOPLE: HubLink[] = [
  { href: '/friends', icon: UserPlus, de: ['Freunde', 'Spotter finden, Anfragen beantworten'], en: ['Friends', 'Find spotters, answer requests'] },
];

// prettier-ignore
const AIRCRAFT: HubLink[] = [
];

// prettier-ignore
const PROGRAMME: HubLink[] = [
];

export function CommunityScreen() {
  const t = useTexts();
  return (
    <Screen tab title={t('community')}>
      <LinkList links={PEOPLE} />
      <LinkList links={AIRCRAFT} />
      <LinkList links={PROGRAMME} />
    </Screen>
  );
}
