import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { sharingRoutes } from '@shared/api/sharing';
import { isOpen } from '@shared/rules/status';
import type { Core } from '../core/core';
import { conflict, found } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import { keyedHash } from '../core/keyed-hash';
import { toProfile } from '../profiles/profiles';
import { profiles } from '../profiles/tables';
import type { RequestReader } from '../requests/reader';
import { serviceRequests } from '../requests/tables';
import { endedPage, trackingPage } from './page';
import { familyLinks } from './tables';
import { texts } from './texts';

const TOKEN_BYTES = 16;

export function sharingFeature({
  db,
  config,
  clock,
  reader,
}: Core & { reader: RequestReader }): Handlers<typeof sharingRoutes> {
  // Hex, since a messaging app may leave a final dash or underscore out of the link.
  const tokenOf = (seed: string): string =>
    Buffer.from(keyedHash(config.secret, 'family-link', seed), 'base64url').toString('hex', 0, TOKEN_BYTES);
  const hashOf = (token: string): string => keyedHash(config.secret, 'family-link-lookup', token);
  const pathOf = ({ seed }: { seed: string }): string => `/track/${tokenOf(seed)}`;

  return {
    async 'GET /requests/:id/link'({ caller, params }) {
      const { id, status } = await reader.read(params.id, caller);
      const [link] = await db.select().from(familyLinks).where(eq(familyLinks.requestId, id));
      return { path: link && isOpen(status) ? pathOf(link) : null };
    },

    async 'POST /requests/:id/link'({ caller, params }) {
      const { id: requestId, status } = await reader.read(params.id, caller);
      if (!isOpen(status)) throw conflict('bad_transition', texts.requestEnded);
      const seed = randomUUID();
      // The update changes nothing, and makes an existing link come back in the same statement.
      const [link] = await db
        .insert(familyLinks)
        .values({ requestId, seed, tokenHash: hashOf(tokenOf(seed)) })
        .onConflictDoUpdate({ target: familyLinks.requestId, set: { requestId } })
        .returning();
      return { path: pathOf(found(link)) };
    },

    async 'DELETE /requests/:id/link'({ caller, params }) {
      const { id } = await reader.read(params.id, caller);
      await db.delete(familyLinks).where(eq(familyLinks.requestId, id));
    },

    async 'GET /track/:token'({ params, language }) {
      const [link] = await db
        .select({ requestId: familyLinks.requestId, customer: profiles })
        .from(familyLinks)
        .innerJoin(serviceRequests, eq(serviceRequests.id, familyLinks.requestId))
        .innerJoin(profiles, eq(profiles.id, serviceRequests.customerId))
        .where(eq(familyLinks.tokenHash, hashOf(params.token)));
      const request = link && (await reader.read(link.requestId, toProfile(link.customer)));
      return request && isOpen(request.status)
        ? trackingPage(language, request, clock.now())
        : endedPage(language);
    },
  };
}
