import { useApiPages } from '@/platform/queries';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { StateView } from '@/ui/state-view';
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
