export { DraggableGrid } from './scan/DraggableGrid';
export { ZoomableView } from './pages/ZoomableView';
