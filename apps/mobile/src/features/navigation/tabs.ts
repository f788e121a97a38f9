import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Images from 'lucide-react-native/icons/images';
import Map from 'lucide-react-native/icons/map';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Users from 'lucide-react-native/icons/users';

export const TABS = [
  { name: 'index', href: '/', icon: Images, composes: true },
  { name: 'today', href: '/today', icon: PlaneLanding, composes: false },
  { name: 'map', href: '/map', icon: Map, composes: false },
  { name: 'community', href: '/community', icon: Users, composes: true },
  { name: 'profile', href: '/profile', icon: CircleUser, composes: true },
] as const;

export type Tab = (typeof TABS)[number];

/** Also from a screen that lies above the tabs. */
export const openTab = ({ href }: Tab) =>
  router.canDismiss() ? router.dismissTo(href) : router.navigate(href);
