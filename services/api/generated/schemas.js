import * as z from 'zod';

export const zErrorResponse = z.object({ code: z.string(), message: z.string() });
export const zScanResponse = z.looseObject({ type: z.string(), confidence: z.number() });
export const zChatResponse = z.object({ text: z.string() });
export const zChatDelta = z.object({ text: z.string() });
export const zPlanResponse = z.object({ tasks: z.array(z.looseObject({})) });
export const zWeatherResponse = z.looseObject({ days: z.array(z.looseObject({})) });
export const zLocationsResponse = z.object({ locations: z.array(z.looseObject({})) });
