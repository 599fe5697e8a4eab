export function createLocationsApi() {
  return {};
}
