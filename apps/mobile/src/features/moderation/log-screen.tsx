import type { StaffAction } from '@spotter/domain/moderation/endpoints';
import { dotted } from '@spotter/domain/text/dotted';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useApiPages } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { useLanguage } from '@/platform/language/texts';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { ACTION_TEXTS } from './action-texts';
import { useStaffTexts } from './staff-texts';

const WORDED_OUTCOMES = ['removed', 'cleared', 'user', 'mod', 'admin'] as const;

function ActionRow({ actorName, action, subject, outcome, createdAt }: StaffAction) {
  const t = useStaffTexts();
  const format = useFormat();
  const language = useLanguage();
  const worded = WORDED_OUTCOMES.find((each) => each === outcome);
  return (
    <Row
      title={ACTION_TEXTS[action]?.[language] ?? action}
      subtitle={[
        subject?.replace(/\s+/g, ' '),
        dotted(worded && t(worded), actorName ?? t('formerMember'), format.relative(createdAt)),
      ]
        .filter(Boolean)
        .join('\n')}
    />
  );
}

export function LogScreen() {
  const t = useStaffTexts();
  const log = useApiPages('GET /admin/log', {}, { persist: false, staleTime: 0 });
  return (
    <Screen title={t('log')} scroll={false}>
      <PagedList
        query={log}
        empty={{ icon: ScrollText, text: t('logEmpty'), action: { label: t('toAdmin'), href: '/admin' } }}
        renderItem={(action) => <ActionRow {...action} />}
      />
    </Screen>
  );
}
