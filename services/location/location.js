export function createLocation() {
  return {};
}
