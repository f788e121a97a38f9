import Binoculars from 'lucide-react-native/icons/binoculars';
import { Button } from '@/ui/controls/button';
import { useTexts } from './texts';

type Place = { id: string; airport: string };

export const fenceLink = ({ id, airport }: Place) => `/fence/${airport}?spot=${id}` as const;

export function FenceButton({ spot }: { spot: Place }) {
  return <Button icon={Binoculars} label={useTexts()('open')} href={fenceLink(spot)} />;
}
