import { z } from 'zod';
import {
  createQueryNumberSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../platform/validation/number.schemas.js';
import { createRequiredTextSchema } from '../../platform/validation/text.schemas.js';

export const citySchema = z
  .object({
    name: z.string(),
    region: z.string().nullable(),
    countryCode: z.string(),
    label: z.string().describe('Unique among all cities, such as "Bristol, England"'),
    lat: latitudeSchema,
    lng: longitudeSchema,
    timeZone: z.string(),
  })
  .meta({ id: 'City' });

const citySearchResultSchema = citySchema
  .extend({ area: z.string().describe('Tells cities of one name apart, such as "England, United Kingdom"') })
  .meta({ id: 'CitySearchResult' });

export const cityListSchema = z.object({ items: z.array(citySearchResultSchema) }).meta({ id: 'CityList' });

const geocodeMatchSchema = z
  .object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    timeZone: z.string(),
    label: z.string(),
    precision: z.enum(['postal_code', 'city']),
  })
  .meta({ id: 'GeocodeMatch' });

export const geocodeResultSchema = z
  .object({ match: geocodeMatchSchema.nullable() })
  .meta({ id: 'GeocodeResult' });

export const citySearchQuerySchema = z.object({ query: createRequiredTextSchema(200) });
export const geocodeQuerySchema = z.object({ address: createRequiredTextSchema(300) });
export const positionQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});

export type City = z.output<typeof citySchema>;
export type CitySearchResult = z.output<typeof citySearchResultSchema>;
export type CityList = z.output<typeof cityListSchema>;
export type GeocodeMatch = z.output<typeof geocodeMatchSchema>;
export type GeocodeResult = z.output<typeof geocodeResultSchema>;
export type Position = z.output<typeof positionQuerySchema>;
