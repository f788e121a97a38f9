import type { RuleKind } from '@spotter/domain/alerts/rule';
import Building2 from 'lucide-react-native/icons/building-2';
import Plane from 'lucide-react-native/icons/plane';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tag from 'lucide-react-native/icons/tag';
import type { IconType } from '@/ui/pictures/icon';

/** In the order in which the form offers them. */
export const KIND_ICONS: Record<RuleKind, IconType> = {
  registration: Tag,
  type: Plane,
  airline: Building2,
  livery: Sparkles,
};

export const KINDS = Object.keys(KIND_ICONS) as RuleKind[];
