import { z } from 'zod';
import { phrases } from '../phrase';
import type { FieldRule } from '../rules/checked';
import { isRealPoint, type Point } from '../rules/geo';

const problems = phrases({
  nowhere: {
    en: 'That is not a real place. Move the pin and try again.',
    mr: 'हे खरे ठिकाण नाही. पिन हलवून पुन्हा प्रयत्न करा.',
    hi: 'यह कोई असली जगह नहीं है। पिन खिसकाकर फिर कोशिश करें।',
  },
});

/** A text field that runs the same rule as the app's form. */
export const ruled = <Value>(rule: FieldRule<Value>): z.ZodType<Value, string> =>
  z.string().transform((typed, context) => {
    const checked = rule(typed);
    if (checked.ok) return checked.value;
    context.addIssue({ code: 'custom', message: checked.problem.en, params: { problem: checked.problem } });
    return z.NEVER;
  });

/** Text that may be left out, null or blank, all of which mean null. */
export const optionalText = (
  rule: FieldRule<string>,
): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodType<string, string>>>,
  z.ZodTransform<string | null, string | null | undefined>
> =>
  ruled(rule)
    .nullish()
    .transform((text) => text || null);

export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime({ offset: true });

export const point = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });

/** A number in a query string. Unlike plain coercion, it does not read a blank as 0. */
export const queryNumber = z.union([z.number(), z.string().trim().min(1).pipe(z.coerce.number())]);

/** Refuses 0,0 and points off the globe, blaming `field`. */
export const realPoint = <Value>(pointOf: (value: Value) => Point, field = 'lat'): z.core.$ZodCheck<Value> =>
  z.refine<Value>((value) => isRealPoint(pointOf(value)), {
    path: [field],
    params: { problem: problems.nowhere },
  });

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .optional(),
  limit: queryNumber
    .pipe(z.int().min(1))
    .transform((limit) => Math.min(limit, 100))
    .default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const page = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
