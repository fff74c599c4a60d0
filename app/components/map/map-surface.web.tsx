export { PlainMap as MapSurface } from './plain/plain-map';
