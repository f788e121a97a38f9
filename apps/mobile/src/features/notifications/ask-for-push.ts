import { toast } from '@/platform/device/toast';
import { pushState, turnPushOn } from '@/platform/push';
import { confirm } from '@/ui/overlays/dialogs';
import { useTexts } from './texts';
import { pushReason } from './use-push';

let asked = false;

/** For the moment when someone starts to wait for a push. A "no" holds until the app's next start. */
export async function askForPush() {
  const t = useTexts.translate;
  if (asked || (await pushState().catch(() => undefined)) !== 'off') return;
  asked = true;
  if (await confirm({ title: t('askTitle'), message: pushReason(), action: t('turnOn') }))
    await turnPushOn().catch(() => toast.error(t('failed')));
}
