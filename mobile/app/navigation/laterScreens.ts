// On the web these are one script. Were each its own, the bundler would move all
// that any two of them share into the script that a company's link waits for.
export { default as Conversations } from '../screens/ConversationsScreen';
export { default as Find } from '../screens/FindScreen';
export { default as Greetings } from '../screens/GreetingsScreen';
export { default as Plan } from '../screens/PlanScreen';
export { default as Recorder } from '../screens/RecorderScreen';
export { default as Settings } from '../screens/SettingsScreen';
export { default as Thread } from '../screens/ThreadScreen';
