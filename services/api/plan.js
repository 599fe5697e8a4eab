export function createPlanApi() {
  return {};
}
