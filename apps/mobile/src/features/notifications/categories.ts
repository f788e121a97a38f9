import type { Category } from '@spotter/domain/notifications/notification';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Heart from 'lucide-react-native/icons/heart';
import Luggage from 'lucide-react-native/icons/luggage';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Radio from 'lucide-react-native/icons/radio';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sunset from 'lucide-react-native/icons/sunset';
import Users from 'lucide-react-native/icons/users';
import type { IconType } from '@/ui/pictures/icon';

export const CATEGORY_ICONS: Record<Category, IconType> = {
  alerts: PlaneLanding,
  preview: Sunset,
  reactions: Heart,
  friends: Users,
  chat: MessageCircle,
  forum: MessagesSquare,
  events: CalendarDays,
  trips: Luggage,
  live: Radio,
  moderation: ShieldCheck,
  account: CircleUser,
};
