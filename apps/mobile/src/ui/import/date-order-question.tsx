import type { DateOrder, DateOrderError } from '@spotter/domain/table/dates';
import Check from 'lucide-react-native/icons/check';
import { useFormat } from '@/platform/language/format';
import { Button } from '../controls/button';
import { Card } from '../layout/card';
import { HStack, VStack } from '../layout/stack';
import { Text } from '../text/text';
import { useImportTexts } from './texts';

interface DateOrderQuestionProps {
  question: DateOrderError;
  answer: DateOrder | undefined;
  onAnswer: (order: DateOrder) => void;
}

export function DateOrderQuestion({ question, answer, onAnswer }: DateOrderQuestionProps) {
  const t = useImportTexts();
  const format = useFormat();
  return (
    <Card>
      <VStack>
        <Text variant="headline">{t('orderTitle')}</Text>
        <Text color="muted">{t('orderQuestion', { example: question.example })}</Text>
        <HStack wrap>
          {question.readings.map(({ order, day }) => (
            <Button
              key={order}
              grow
              variant={order === answer ? 'primary' : 'secondary'}
              icon={order === answer ? Check : undefined}
              label={format.date(day)}
              onPress={() => onAnswer(order)}
            />
          ))}
        </HStack>
      </VStack>
    </Card>
  );
}
