import { createHash } from 'node:crypto';
import type { Language } from '@spotter/domain/account/member';
import { daysAfter } from '@spotter/domain/time/days-after';
import { HOUR_MS, MINUTE_MS } from '@spotter/domain/time/units';
import { movementText, type PublicMovement } from '@spotter/domain/tips/public-movement';
import type { Context } from '../../core/context.ts';
import type { RelayMessage } from '../../services/relays/messenger.ts';
import { publishableMovements } from '../tips/index.ts';

/** A forecast from further ahead is wrong too often. A tip goes at once. */
const HIGHLIGHT_LEAD_MS = 4 * HOUR_MS;
/** An estimate shifts with each scan, and is not worth an edit each time. */
const TIME_STEP_MS = 5 * MINUTE_MS;

const TIP_GONE = { de: 'Dieser Tipp gilt nicht mehr.', en: 'This tip no longer holds.' };

export interface Pending {
  subjectId: string;
  isTip: boolean;
  expectedAt: string;
  message: RelayMessage;
  digest: string;
  /** Of the message to edit. */
  messageId?: string;
}

const withDigest = (message: RelayMessage) => ({
  message,
  digest: createHash('sha256').update(JSON.stringify(message)).digest('base64url'),
});

function messageOf(movement: PublicMovement, language: Language, publicUrl: string): RelayMessage {
  const step = movement.certainty === 'tip' ? 1 : TIME_STEP_MS;
  const expectedAt = new Date(Math.round(Date.parse(movement.expectedAt) / step) * step).toISOString();
  const link = `${publicUrl}/flight/${movement.sightingId}`;
  return { ...movementText({ ...movement, expectedAt }, language), note: movement.note, link };
}

/** What a relay has to send or to correct, corrections first. */
export async function pendingFor(
  { db, clock, settings }: Context,
  { id, airport, language }: { id: string; airport: string; language: Language },
): Promise<Pending[]> {
  const now = clock.now();
  const sent = await db.selectFrom('private.relayMessages').selectAll().where('relayId', '=', id).execute();
  const coming = await publishableMovements(db, { airport, from: now, to: daysAfter(now, 31) });
  const bySubject = new Map(coming.map((movement) => [movement.id, movement]));
  for (const { subjectId, isTip, expectedAt } of sent) {
    if (bySubject.has(subjectId) || !(isTip || Date.parse(expectedAt) >= +now)) continue;
    // It has passed, or is no highlight any more. Its message still has to be true.
    const tip = await db
      .selectFrom('tips')
      .select('sightingId')
      .where('id', '=', subjectId)
      .executeTakeFirst();
    const [movement] = await publishableMovements(db, { id: tip?.sightingId ?? subjectId });
    if (movement && (!isTip || movement.id === subjectId)) bySubject.set(subjectId, movement);
  }

  const pendingOf = (movement: PublicMovement): Pending => ({
    subjectId: movement.id,
    isTip: movement.kind === 'tip',
    expectedAt: movement.expectedAt,
    ...withDigest(messageOf(movement, language, settings.PUBLIC_URL)),
  });

  const corrections = sent.flatMap(({ subjectId, isTip, expectedAt, messageId, digest }) => {
    const movement = bySubject.get(subjectId);
    // A highlight that a timetable has taken over stays as it was: we may say no more of it.
    if (!messageId || !(movement || isTip)) return [];
    const current = movement
      ? pendingOf(movement)
      : { expectedAt, ...withDigest({ title: TIP_GONE[language], lines: [] }) };
    return current.digest === digest ? [] : [{ ...current, subjectId, isTip, messageId }];
  });

  const known = new Set(sent.map(({ subjectId }) => subjectId));
  const isNews = ({ id, sightingId, kind, off, expectedAt }: PublicMovement) =>
    !off &&
    !known.has(id) &&
    !known.has(sightingId) &&
    (kind === 'tip' || Date.parse(expectedAt) <= +now + HIGHLIGHT_LEAD_MS);
  return [...corrections, ...coming.filter(isNews).map(pendingOf)];
}
