import { and, eq, sql } from 'drizzle-orm';
import type { accountRoutes } from '@shared/api/account';
import type { Profile } from '@shared/api/profiles';
import { phrases } from '@shared/phrase';
import { sessionEnded } from '../auth/identities';
import { sessions } from '../auth/tables';
import type { Core } from '../core/core';
import type { Db } from '../core/database/driver';
import { conflict } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import { profileChanged } from '../profiles/profiles';
import { profiles } from '../profiles/tables';
import { audiences, type Hub } from '../realtime/hub';
import { isOpenSql, serviceRequests } from '../requests/tables';
import { anonymiseRequests, involving } from './anonymise-requests';

const DELETION_LOCK = 46_000_002;

const texts = phrases({
  openRequest: {
    en: 'A request is still open. You can delete your account once it is completed or cancelled.',
    mr: 'एक विनंती अजून सुरू आहे. ती पूर्ण किंवा रद्द झाल्यावर तुम्ही खाते हटवू शकता.',
    hi: 'एक अनुरोध अभी खुला है। उसके पूरा या रद्द होने पर आप खाता हटा सकते हैं।',
  },
  lastOperator: {
    en: 'You are the only operator. Have another added before you delete this account.',
    mr: 'तुम्ही एकमेव ऑपरेटर आहात. हे खाते हटवण्याआधी दुसरा ऑपरेटर जोडून घ्या.',
    hi: 'आप अकेले ऑपरेटर हैं। यह खाता हटाने से पहले दूसरा ऑपरेटर जुड़वाएँ।',
  },
});

/** The profile's foreign keys take its vehicles, chats, files, calls, notifications, plan and wallet with it. */
async function deleteProfile(tx: Db, { id, role }: Profile): Promise<void> {
  // Deletions take turns, since two people who share a past job or a referral would deadlock.
  await tx.execute(sql`select pg_advisory_xact_lock(${DELETION_LOCK})`);
  // Locking every operator stops the last two from leaving at once. Any lock keeps new requests and jobs out.
  const locked = await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(role === 'operator' ? eq(profiles.role, role) : eq(profiles.id, id))
    .orderBy(profiles.id)
    .for('update');
  if (role === 'operator' && !locked.some((operator) => operator.id !== id)) {
    throw conflict('last_operator', texts.lastOperator);
  }
  if (await tx.$count(serviceRequests, and(isOpenSql, involving(id))))
    throw conflict('open_request', texts.openRequest);
  await anonymiseRequests(tx, id);
  await tx.delete(profiles).where(eq(profiles.id, id));
}

export const accountFeature = ({ db, bus, hub }: Core & { hub: Hub }): Handlers<typeof accountRoutes> => ({
  async 'DELETE /me'({ caller: { phone, profile } }) {
    const ended = await db.transaction(async (tx) => {
      if (profile) await deleteProfile(tx, profile);
      return tx.delete(sessions).where(eq(sessions.phone, phone)).returning({ id: sessions.id });
    });
    for (const { id } of ended) bus.publish(sessionEnded, id);
    if (profile) bus.publish(profileChanged, profile.id);
    if (profile?.role === 'mechanic') hub.tell(audiences.operators, { type: 'changed', topic: 'team' });
  },
});
