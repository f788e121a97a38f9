import { createECDH, createHmac } from 'node:crypto';
import type { Settings } from '../../core/settings/index.ts';

/** Derived from the signing secret, so that every process has the same pair and Web Push needs no setup. */
export function vapidKeys({ SIGNING_SECRET }: Settings) {
  const privateKey = createHmac('sha256', SIGNING_SECRET).update('web push').digest();
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(privateKey);
  return {
    publicKey: curve.getPublicKey().toString('base64url'),
    privateKey: privateKey.toString('base64url'),
  };
}
