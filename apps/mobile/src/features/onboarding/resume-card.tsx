import { nextStep, STEPS } from '@spotter/domain/onboarding/progress';
import { useFocusEffect } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { useCallback } from 'react';
import { invalidate, useApiQuery } from '@/platform/data/queries';
import { Card } from '@/ui/layout/card';
import { Row } from '@/ui/lists/row';
import { useTexts } from './texts';

/** Leads back to the first steps, until they are done or skipped. */
export function ResumeCard() {
  const t = useTexts();
  const { data } = useApiQuery('GET /onboarding');
  const step = data && !data.skipped ? nextStep(data.done) : undefined;
  const open = step !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (open) void invalidate('GET /onboarding');
    }, [open]),
  );

  if (!data || !step) return null;
  const progress = `${data.done.length}/${STEPS.length} · ${t(step)}`;
  return (
    <Card list>
      <Row href="/onboarding" icon={Route} title={t('resume')} subtitle={progress} />
    </Card>
  );
}
