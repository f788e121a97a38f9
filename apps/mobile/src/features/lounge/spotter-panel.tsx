import { SPOTTER_NAME as name, type Fact } from '@spotter/domain/lounge/endpoints';
import { dotted } from '@spotter/domain/text/dotted';
import Bot from 'lucide-react-native/icons/bot';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plane from 'lucide-react-native/icons/plane';
import Radio from 'lucide-react-native/icons/radio';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { Fragment, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { newId } from '@/platform/data/new-id';
import { useApiMutation, useApiQuery } from '@/platform/data/queries';
import { errorText } from '@/platform/language/error-text';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Input } from '@/ui/forms/input';
import { Bubble } from '@/ui/layout/bubble';
import { Card } from '@/ui/layout/card';
import { VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { Badge } from '@/ui/status/badge';
import { Notice } from '@/ui/status/notice';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

const ICONS = { event: CalendarDays, stream: Radio, flight: Plane };

const Asked = ({ question }: { question: string }) => (
  <Bubble own>
    <Text>{question}</Text>
  </Bubble>
);

function Said({ children }: { children: ReactNode }) {
  const t = useTexts();
  return (
    <Bubble own={false}>
      <Badge tone="accent" icon={Bot} label={`${name} · ${t('ai')}`} />
      <Text selectable>{children}</Text>
    </Bubble>
  );
}

function Matches({ facts }: { facts: Fact[] }) {
  const t = useTexts();
  const format = useFormat();
  if (facts.length === 0) return <Notice text={t('nothingMatches')} />;
  return (
    <Card list>
      {facts.map(({ kind, title, detail, at, link }) => (
        <Row
          key={link}
          href={link}
          icon={ICONS[kind]}
          title={title}
          subtitle={dotted(format.dateTime(at), detail)}
        />
      ))}
    </Card>
  );
}

export function SpotterPanel() {
  const t = useTexts();
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const [text, setText] = useState('');
  const query = useApiQuery('GET /spotter/questions');
  const ask = useApiMutation('PUT /spotter/questions/:id', {
    onError: false,
    onSuccess(_, { body }) {
      // The next question may be under way already.
      setText((typed) => (typed === body.question ? '' : typed));
    },
  });
  const submit = () =>
    text.trim() && !ask.isPending && ask.mutate({ params: { id: newId() }, body: { question: text } });
  const left = query.data?.available ? query.data.left : null;

  return (
    <VStack grow gap="sm" style={styles.panel}>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        aria-live="polite"
        onContentSizeChange={() => scroll.current?.scrollToEnd()}
        contentContainerStyle={styles.talk}
      >
        <StateView query={query}>
          {({ available, items }) => (
            <>
              {available ? <Said>{t('greeting', { name })}</Said> : <Notice icon={Bot} text={t('off')} />}
              {items.map(({ id, question, answer }) => (
                <Fragment key={id}>
                  <Asked question={question} />
                  <Said>{answer}</Said>
                </Fragment>
              ))}
            </>
          )}
        </StateView>
        {ask.variables && !ask.data?.answer && !ask.error && <Asked question={ask.variables.body.question} />}
        {ask.isPending && <Text color="muted">{t('thinking', { name })}</Text>}
        {ask.data?.answer === null && <Matches facts={ask.data.matches} />}
        {ask.error && <Notice tone="danger" text={errorText(ask.error)} />}
        {left === 0 && <Button variant="secondary" label={t('getPremium')} href="/premium" />}
      </ScrollView>
      <Input
        hideLabel
        label={t('question')}
        placeholder={t('question')}
        hint={left === null ? undefined : t('left', { count: left })}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        enterKeyHint="send"
        maxLength={500}
        trailing={<IconButton icon={SendHorizontal} color="accent" label={t('ask')} onPress={submit} />}
      />
    </VStack>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  talk: { gap: space.xs, paddingVertical: space.md },
});
