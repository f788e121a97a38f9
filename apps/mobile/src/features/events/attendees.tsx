import { useApiPages } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { Avatar } from '@/ui/pictures/avatar';
import { Badge } from '@/ui/status/badge';
import { StateView } from '@/ui/status/state-view';
import { useTexts } from './texts';

export function Attendees({ eventId }: { eventId: string }) {
  const t = useTexts();
  const query = useApiPages('GET /events/:id/attendees', { params: { id: eventId } }, { staleTime: 0 });
  return (
    <Section title={t('attendees')}>
      <StateView query={query} empty={{ text: t('nobody') }}>
        {(attendees) => (
          <Card list>
            {attendees.map((member) => (
              <Row
                key={member.id}
                href={`/member/${member.id}`}
                leading={<Avatar member={member} />}
                title={member.displayName}
                badge={member.answer === 'maybe' && <Badge label={t('maybe')} />}
              />
            ))}
          </Card>
        )}
      </StateView>
      {query.hasNextPage && (
        <Button variant="text" label={t('showMore')} onPress={() => query.fetchNextPage()} />
      )}
    </Section>
  );
}
