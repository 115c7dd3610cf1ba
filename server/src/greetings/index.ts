export {
  findAddedGreeting,
  checkNewGreeting,
  type NewGreeting,
} from './adding';
export { findCategory, type Category } from './category';
export { hasHadVideo, checkGreetingEdits, type GreetingEdits } from './editing';
export { isGreetingOnShow, listGreetings } from './lineup';
export { registerGreetings } from './routes';
