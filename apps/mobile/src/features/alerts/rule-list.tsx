import { countedRules, FREE_ACTIVE_RULES, special, type Rule } from '@spotter/domain/alerts/rule';
import { dotted } from '@spotter/domain/text/dotted';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { airlineName } from '@/features/aircraft';
import { useApiMutation } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { errorCode } from '@/platform/language/error-text';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { Switch } from '@/ui/controls/switch';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { Text } from '@/ui/text/text';
import { KIND_ICONS } from './kinds';
import { offerPremium } from './premium-prompt';
import { useTexts } from './texts';

function useRuleName({ label, airline, specials }: Rule) {
  const t = useTexts();
  if (label) return dotted(airline && airlineName(airline), label);
  if (special.options.every((each) => specials.includes(each))) return t('everything');
  const hasAllLiveries = specials.includes('full') && specials.includes('sticker');
  const names = specials.map((each) =>
    t(hasAllLiveries && (each === 'full' || each === 'sticker') ? 'liveries' : each),
  );
  return [...new Set(names)].join(', ');
}

function RuleRow({ rule, unscanned }: { rule: Rule; unscanned: string[] }) {
  const t = useTexts();
  const { id, kind, airports, leadHours, direction, exclude, wakeMe, active, automatic } = rule;
  const turn = useApiMutation(active ? 'DELETE /alerts/rules/:id/active' : 'PUT /alerts/rules/:id/active', {
    onError: (error) => (errorCode(error) === 'rule_limit' ? void offerPremium() : toast.error(error)),
  });
  const name = useRuleName(rule);
  const details = [
    airports
      .map((airport) => (unscanned.includes(airport) ? t('unscanned', { airport }) : airport))
      .join(', ') || t('allAirports'),
    active ? t('lead', { count: leadHours }) : t('paused'),
    direction && t(direction === 'arr' ? 'onlyArr' : 'onlyDep'),
    exclude.length > 0 && t('without', { names: exclude.map((each) => each.label).join(', ') }),
    rule.newOnly && t('onlyNew'),
    rule.skipRegulars && t('withoutRegulars'),
    rule.confirmedOnly && t('onlyConfirmed'),
    rule.takeOff && t('withTakeOff'),
    wakeMe && t('wakes'),
    automatic && t('included'),
  ];
  return (
    <Row
      testID="rule"
      href={`/alerts/${id}`}
      icon={KIND_ICONS[kind]}
      title={name}
      subtitle={dotted(...details)}
      action={
        <Switch
          label={t('ruleActive', { name })}
          value={turn.isPending ? !active : active}
          onChange={() => turn.mutate({ params: { id } })}
        />
      }
    />
  );
}

export function RuleList({ rules, unscanned }: { rules: Rule[]; unscanned: string[] }) {
  const t = useTexts();
  const { premium } = useMe();
  const count = countedRules(rules);
  const full = !premium && count >= FREE_ACTIVE_RULES;
  const tally = premium
    ? t('active', { count: rules.filter(({ active }) => active).length })
    : t('activeOfLimit', { count, limit: FREE_ACTIVE_RULES });
  return (
    <>
      <Section title={t('rules')} aside={tally}>
        {rules.length === 0 ? (
          <Text color="muted">{t('noRules')}</Text>
        ) : (
          <Card list>
            {rules.map((rule) => (
              <RuleRow key={rule.id} rule={rule} unscanned={unscanned} />
            ))}
          </Card>
        )}
      </Section>
      <Button
        icon={Plus}
        label={t('add')}
        onPress={full ? offerPremium : () => router.navigate('/alerts/new')}
      />
    </>
  );
}
