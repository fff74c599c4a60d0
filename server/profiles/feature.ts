import { eq } from 'drizzle-orm';
import type { profileRoutes } from '@shared/api/profiles';
import { phrases } from '@shared/phrase';
import type { Core } from '../core/core';
import { found, invalid } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import { insertProfile, profileByPhone, profileChanged, toProfile } from './profiles';
import { profiles, referrals } from './tables';

const texts = phrases({
  unknownCode: {
    en: 'No one has this referral code. Check it, or leave it empty.',
    mr: 'हा रेफरल कोड कोणाचाही नाही. तो तपासा किंवा रिकामा ठेवा.',
    hi: 'यह रेफ़रल कोड किसी का नहीं है। इसे जाँचें या खाली छोड़ दें।',
  },
  ownCode: {
    en: 'You cannot use your own referral code.',
    mr: 'तुम्ही स्वतःचा रेफरल कोड वापरू शकत नाही.',
    hi: 'आप अपना ही रेफ़रल कोड इस्तेमाल नहीं कर सकते।',
  },
});

export function profileFeature({ db, clock, bus }: Core): Handlers<typeof profileRoutes> {
  async function referrerIdOf(code: string, ownPhone: string): Promise<string> {
    const [referrer] = await db.select().from(profiles).where(eq(profiles.referralCode, code));
    if (!referrer) throw invalid(texts.unknownCode, 'referralCode');
    if (referrer.phone === ownPhone) throw invalid(texts.ownCode, 'referralCode');
    return referrer.id;
  }

  return {
    async 'POST /me'({ caller: { phone }, body: { name, referralCode }, language }) {
      const referredBy = referralCode ? await referrerIdOf(referralCode, phone) : null;
      const createdAt = new Date(clock.now());
      const created = await db.transaction(async (tx) => {
        const profile = await insertProfile(tx, {
          phone,
          name,
          role: 'customer',
          referredBy,
          language,
          createdAt,
        });
        if (profile && referredBy)
          await tx.insert(referrals).values({ referrerId: referredBy, refereeId: profile.id, createdAt });
        return profile;
      });
      // A retry after a lost reply gets the profile that the first try made.
      return created ?? found(await profileByPhone(db, phone));
    },

    'GET /me': ({ caller }) => found(caller.profile),

    async 'PATCH /me'({ caller, body }) {
      if (Object.keys(body).length === 0) return caller;
      const [row] = await db.update(profiles).set(body).where(eq(profiles.id, caller.id)).returning();
      bus.publish(profileChanged, caller.id);
      return toProfile(found(row));
    },
  };
}
