import { chartPoint } from '@spotter/domain/onboarding/chart';
import type { Step } from '@spotter/domain/onboarding/progress';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import TowerControl from 'lucide-react-native/icons/tower-control';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';

const at = (lat: number, lng: number) => chartPoint({ lat, lng });

/** The route runs from Bern by Munich, Frankfurt and Berlin to Hamburg. */
export const WAYPOINTS = {
  profile: { ...at(46.9, 7.6), href: '/settings/profile', icon: User, label: 'right' },
  homeAirport: { ...at(48.5, 11.4), href: '/settings/home-airport', icon: TowerControl, label: 'right' },
  alert: { ...at(50.2, 7.9), href: '/alerts/new', icon: Bell, label: 'right' },
  post: { ...at(52.3, 13.4), href: '/compose', icon: Camera, label: 'below' },
  friend: { ...at(53.9, 10), href: '/friends', icon: UserPlus, label: 'right' },
} as const satisfies Record<Step, object>;
