import type { Entry } from '@spotter/domain/logbook/entry';
import { dotted } from '@spotter/domain/text/dotted';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { aircraftLine, AircraftThumbnail } from '@/features/aircraft';
import { VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

interface EntryRowProps {
  /** Also one that is not saved yet. */
  entry: Partial<Omit<Entry, 'flightNo'>>;
  href?: string;
  onPress?: () => void;
  badge?: ReactNode;
  /** Shown in place of the time. */
  when?: string;
}

export const entryLink = ({ id, postId }: Entry) => (postId ? `/post/${postId}` : `/logbook/${id}`);

/** The note and a file's other columns, on one line. */
export const notesOf = ({ note, extras = [] }: EntryRowProps['entry']) =>
  dotted(note, ...extras.map(({ title, value }) => value && `${title}: ${value}`)).replace(/\s+/g, ' ');

export function EntryRow({ entry, href, onPress, badge, when = entry.time?.slice(0, 5) }: EntryRowProps) {
  const t = useTexts();
  const { registration, livery, place, airport } = entry;
  const lines = [aircraftLine(entry), dotted(place, entry.msn && `c/n ${entry.msn}`, notesOf(entry))];
  return (
    <Row
      tall
      testID="entry"
      href={href}
      onPress={onPress}
      mono={!!registration}
      picture={<AircraftThumbnail {...entry} />}
      title={registration ?? t('noRegistration')}
      badge={badge ?? (!!livery && <Icon icon={Sparkles} color="livery" size={16} />)}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        <VStack gap="none" align="flex-end">
          {!!airport && (
            <Text mono strong>
              {airport}
            </Text>
          )}
          {!!when && (
            <Text variant="caption" mono color="muted">
              {when}
            </Text>
          )}
        </VStack>
      }
    />
  );
}
