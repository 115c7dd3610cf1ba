export { default as ReorderList } from './DraggableGreetings';
