import { z } from 'zod';

export const id = z.uuid();
export const byId = z.object({ id });
export const instant = z.iso.datetime({ offset: true });
export const day = z.iso.date();
/** The IATA code, or the ICAO code of a field that has none. */
export const airportCode = z.string().regex(/^[A-Z]{3,4}$/);
export const point = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });

export const requiredText = (max: number) => z.string().trim().min(1).max(max);
export const optionalText = (max: number) => z.string().trim().max(max);

export const queryNumber = z.coerce.number<number>();
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const MAX_PAGE_SIZE = 100;

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: queryNumber.int().min(1).max(MAX_PAGE_SIZE).default(20),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

type Edit<Shape extends z.ZodRawShape> = {
  [Field in keyof Shape]: z.ZodOptional<
    Shape[Field] extends z.ZodDefault<infer Inner> ? Inner : Shape[Field]
  >;
};

/** The body of a PATCH: any of a record's fields. It has no defaults, which would undo what it leaves out. */
export function editOf<Shape extends z.ZodRawShape>({ shape }: z.ZodObject<Shape>) {
  const fields = Object.entries(shape).map(([name, field]) => [
    name,
    z.optional(field instanceof z.ZodDefault ? field.unwrap() : field),
  ]);
  return z.object(Object.fromEntries(fields) as Edit<Shape>);
}

export type Point = z.infer<typeof point>;
