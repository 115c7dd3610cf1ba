export {
  findAddedGreeting,
  judgeNewGreeting,
  type NewGreeting,
} from './adding';
export { findCategory, type Category } from './category';
export { hasHadVideo, judgeGreetingEdits, type GreetingEdits } from './editing';
export { isGreetingOnShow, listGreetings } from './lineup';
export { registerGreetings } from './routes';
