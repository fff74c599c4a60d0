import type { Point } from '../rules/geo';

// About a metre. Small whole numbers keep a route's JSON short, and need no library in the app.
const STEPS_PER_DEGREE = 1e5;

export function toSteps(path: readonly Point[]): number[] {
  const whole = path.flatMap(({ lat, lng }) => [lat, lng]).map((part) => Math.round(part * STEPS_PER_DEGREE));
  return whole.map((part, index) => part - (whole[index - 2] ?? 0));
}

export function fromSteps(steps: readonly number[]): Point[] {
  const path: Point[] = [];
  for (let index = 0, lat = 0, lng = 0; index < steps.length; index += 2) {
    lat += steps[index] ?? 0;
    lng += steps[index + 1] ?? 0;
    path.push({ lat: lat / STEPS_PER_DEGREE, lng: lng / STEPS_PER_DEGREE });
  }
  return path;
}
