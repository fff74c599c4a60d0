import { sql } from 'drizzle-orm';
import type { Core } from '../core/core';
import { localitiesByCity } from './bundled/localities';
import { bundledRegions } from './bundled/outlines';
import { readDrawing } from './drawing';
import { regions } from './tables';

/** Gives a new database the bundled regions. A live service has them off until an operator has looked. */
export async function seedRegions({ db, config }: Core): Promise<void> {
  if ((await db.$count(regions)) > 0) return;
  const rows = bundledRegions.map(({ name, ring, activeInDemo }) => {
    const drawing = readDrawing(JSON.stringify({ type: 'Polygon', coordinates: [ring] }));
    const [heart] = localitiesByCity[name] ?? [];
    if (!drawing.ok || !heart) throw new Error(`The bundled region ${name} is broken`);
    const [, lat, lng] = heart;
    const active = activeInDemo && config.mode === 'demo';
    return { ...drawing.value.columns, name, active, approximate: true, centre: { lat, lng } };
  });
  await db.transaction(async (tx) => {
    // Instances may start together.
    await tx.execute(sql`lock table ${regions} in exclusive mode`);
    if ((await tx.$count(regions)) === 0) await tx.insert(regions).values(rows);
  });
}
