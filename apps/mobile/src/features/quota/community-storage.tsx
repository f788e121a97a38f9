import type { CommunityStorage } from '@spotter/domain/quota/endpoints';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import { useFormat } from '@/platform/language/format';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { present } from '@/ui/overlays/dialogs';
import { Icon } from '@/ui/pictures/icon';
import { Badge } from '@/ui/status/badge';
import { Notice } from '@/ui/status/notice';
import { DefaultQuotaSheet } from './quota-sheets';
import { useTexts } from './texts';
import { UsageCard } from './usage-card';

export function CommunityStorageView({ disk, quotaBytes, lastBackupAt, backupOverdue }: CommunityStorage) {
  const t = useTexts();
  const format = useFormat();
  return (
    <>
      {disk && (
        <Section title={t('disk')}>
          <UsageCard
            used={disk.totalBytes - disk.freeBytes}
            total={disk.totalBytes}
            caption={t('reserve', {
              free: format.bytes(disk.freeBytes),
              reserve: format.bytes(disk.reserveBytes),
            })}
          />
          {disk.state !== 'ok' && (
            <Notice tone="danger" text={t(disk.state === 'low' ? 'diskLow' : 'diskFull')} />
          )}
        </Section>
      )}
      <Card list>
        <Row
          icon={Gauge}
          title={t('everyone')}
          subtitle={format.bytes(quotaBytes)}
          trailing={<Icon icon={Pencil} color="muted" size={18} />}
          onPress={() => present((close) => <DefaultQuotaSheet defaultBytes={quotaBytes} onClose={close} />)}
        />
        <Row
          icon={DatabaseBackup}
          title={t('lastBackup')}
          subtitle={lastBackupAt ? format.dateTime(lastBackupAt) : t('noBackup')}
          badge={backupOverdue && <Badge tone="danger" label={t('overdue')} />}
        />
      </Card>
    </>
  );
}
