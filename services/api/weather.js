export function createWeatherApi() {
  return {};
}
