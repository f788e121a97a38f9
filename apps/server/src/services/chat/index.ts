import { defineService } from '../../core/context.ts';
import { UserError } from '../../core/user-error.ts';
import { twilio } from './twilio.ts';

/** Null where Realtime delivers chat. */
export const chatCarrier = defineService(({ settings, clock }) => {
  const {
    TWILIO_SERVICE_SID: serviceSid,
    TWILIO_ACCOUNT_SID: accountSid,
    TWILIO_KEY_SID: keySid,
    TWILIO_KEY_SECRET: keySecret,
  } = settings;
  if (!serviceSid) return null;
  if (!accountSid || !keySid || !keySecret) {
    throw new UserError('TWILIO_SERVICE_SID needs TWILIO_ACCOUNT_SID, TWILIO_KEY_SID and TWILIO_KEY_SECRET.');
  }
  return twilio(
    { serviceSid, accountSid, keySid, keySecret, region: settings.TWILIO_REGION, url: settings.TWILIO_URL },
    clock,
  );
});
