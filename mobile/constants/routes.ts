import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SendPurpose } from '@voicemail/contract';

export type RecorderParams = SendPurpose & { source?: 'gallery' };

/** A caller has Find and Conversations; a holder has the next three. */
export type TabRoutes = {
  Find: undefined;
  Conversations: undefined;
  Inbox: undefined;
  Greetings: undefined;
  Company: undefined;
  Settings: undefined;
};

/** Welcome and Onboarding come before the stack, so a link waits for them. */
export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  CompanyPage: { slug: string; greetingId?: string };
  Thread: { threadId: string };
  Plan: undefined;
  Recorder: RecorderParams;
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
