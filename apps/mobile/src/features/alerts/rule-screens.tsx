import { airlineCode } from '@spotter/domain/aircraft/codes';
import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { ruleInput, ruleKind } from '@spotter/domain/alerts/rule';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { newId } from '@/platform/data/new-id';
import { useApiQueryToEdit } from '@/platform/data/queries';
import { useMe } from '@/platform/session/me';
import { Screen } from '@/ui/layout/screen';
import { EmptyState, StateView } from '@/ui/status/state-view';
import { RuleForm } from './rule-form';
import { useTexts } from './texts';

export function NewRuleScreen() {
  const { homeAirport } = useMe();
  const {
    kind,
    value = '',
    airline,
    newOnly,
    airport = homeAirport ?? '',
  } = useLocalSearchParams<Record<string, string>>();
  const [id] = useState(newId);
  const initial = {
    ...ruleInput.parse({ kind: 'livery' }),
    kind: ruleKind.catch('registration').parse(kind),
    value,
    airline: airlineCode.nullable().catch(null).parse(airline),
    newOnly: !!newOnly,
    airports: regionalAirport(airport)?.watched ? [airport] : [],
  };
  return <RuleForm id={id} initial={initial} />;
}

export function EditRuleScreen() {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const rules = useApiQueryToEdit('GET /alerts/rules', {});
  const rule = rules.data?.rules.find((each) => each.id === id);
  if (rule) return <RuleForm id={id} initial={ruleInput.parse(rule)} stored={rule} />;
  return (
    <Screen title={t('edit')} width="form">
      <StateView query={rules}>
        {() => <EmptyState text={t('gone')} action={{ label: t('title'), href: '/alerts' }} />}
      </StateView>
    </Screen>
  );
}
