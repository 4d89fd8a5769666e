export { BodyFigures } from './BodyFigures';
export { BodyMap } from './BodyMap';
export { FigureDrawing } from './FigureDrawing';
export { useBodyMap } from './useBodyMap';
export { ZoneBar } from './ZoneBar';
