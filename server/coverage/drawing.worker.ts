export { readDrawing as default } from './drawing';
