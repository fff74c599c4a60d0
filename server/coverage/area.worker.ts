import type { Polygons } from '@shared/rules/region';
import { packArea, type PackedArea } from './area';

export default function packStoredArea(polygon: string): PackedArea {
  return packArea(JSON.parse(polygon) as Polygons);
}
