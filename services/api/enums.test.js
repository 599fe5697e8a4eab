import { CLIMATE_ZONES, HEMISPHERES, SOIL_TYPES, UNIT_SYSTEMS } from '../../domain/profile';
import { SCAN_TYPES } from '../../domain/scan/scan';
import { TASK_CATEGORIES } from '../../domain/schedule/task';
import {
  zClimateZone,
  zHemisphere,
  zScanType,
  zSoilType,
  zTaskCategory,
  zUnits,
} from './generated/schemas';

// The app declares these lists itself, so that an API change cannot alter the stored format.
it.each([
  ['climate zones', CLIMATE_ZONES, zClimateZone],
  ['hemispheres', HEMISPHERES, zHemisphere],
  ['soil types', SOIL_TYPES, zSoilType],
  ['unit systems', UNIT_SYSTEMS, zUnits],
  ['scan types', SCAN_TYPES, zScanType],
  ['task categories', TASK_CATEGORIES, zTaskCategory],
])("has the same %s as the server's API", (_name, appValues, apiSchema) => {
  expect(new Set(appValues)).toEqual(new Set(apiSchema.options));
});
