import { z } from 'zod';
import { idSchema } from './validation/text.schemas.js';
import { instantInputSchema } from './validation/time.schemas.js';

export const PAGE_SIZE = 20;
/** The LIMIT of a page's query: the extra row shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type SortKey = (string | number | Date)[];

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from at most PAGE_QUERY_LIMIT sorted rows. */
export function createPage<Item>(rows: Item[], getSortKey: (item: Item) => SortKey): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (lastItem === undefined || rows.length <= PAGE_SIZE) {
    return { items, nextCursor: null };
  }
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}

/** For a list whose length has a small upper limit. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** Decodes the optional `cursor` query parameter into the sort key of the previous page's last item. */
export function createCursorSchema<Key>(
  sortKeySchema: z.ZodType<Key>,
): z.ZodOptional<z.ZodType<Key, string>> {
  return z
    .string()
    .max(300)
    .transform((cursor, context) => {
      try {
        return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
      } catch {
        context.addIssue('must be the nextCursor of a previous page');
        return z.NEVER;
      }
    })
    .optional();
}

/** The cursor of a list that is sorted by an instant and then by id. */
const instantCursorSchema = createCursorSchema(z.tuple([instantInputSchema, idSchema]));
export type InstantCursor = z.output<typeof instantCursorSchema>;

export const pageQuerySchema = z.object({ cursor: instantCursorSchema });
export type PageQuery = z.output<typeof pageQuerySchema>;
