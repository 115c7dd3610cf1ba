import Company from '../screens/CompanyScreen';
import CompanyPage from '../screens/CompanyPageScreen';
import Conversations from '../screens/ConversationsScreen';
import Find from '../screens/FindScreen';
import Greetings from '../screens/GreetingsScreen';
import Onboarding from '../screens/OnboardingScreen';
import Plan from '../screens/PlanScreen';
import Recorder from '../screens/RecorderScreen';
import Settings from '../screens/SettingsScreen';
import Thread from '../screens/ThreadScreen';

export const SCREENS = {
  Company,
  CompanyPage,
  Conversations,
  Find,
  Greetings,
  Onboarding,
  Plan,
  Recorder,
  Settings,
  Thread,
};
