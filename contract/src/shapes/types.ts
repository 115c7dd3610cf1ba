import type { z } from 'zod';
import type * as shapes from './index';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Role = z.output<typeof shapes.roleShape>;
export type User = z.output<typeof shapes.userShape>;
export type SignIn = z.output<typeof shapes.signInShape>;
export type ServerInfo = z.output<typeof shapes.serverInfoShape>;
export type UnreadMessage = z.output<typeof shapes.unreadMessageShape>;
export type Video = z.output<typeof shapes.videoShape>;
export type DeclaredVideo = z.output<typeof shapes.declaredVideoShape>;
export type Waiting = z.output<typeof shapes.waitingShape>;
export type RefusalReply = z.output<typeof shapes.refusalShape>;
export type Plan = z.output<typeof shapes.planShape>;
export type PlanStatus = z.output<typeof shapes.planStatusShape>;
export type Subscription = z.output<typeof shapes.subscriptionShape>;
export type Channels = z.output<typeof shapes.channelsShape>;
export type Listing = z.output<typeof shapes.listingShape>;
export type Company = z.output<typeof shapes.companyShape>;
export type CompanyPage = z.output<typeof shapes.companyPageShape>;
export type CompanyPreview = z.output<typeof shapes.companyPreviewShape>;
export type Greeting = z.output<typeof shapes.greetingShape>;
export type ThreadStatus = z.output<typeof shapes.threadStatusShape>;
export type Message = z.output<typeof shapes.messageShape>;
export type Thread = z.output<typeof shapes.threadShape>;
export type InboxSummary = z.output<typeof shapes.inboxSummaryShape>;
export type LiveEvent = z.output<typeof shapes.liveEventShape>;

// Requests as a client writes them. The server reads each shape's output.
export type SignInBody = z.input<typeof shapes.signInBody>;
export type UpdateUserBody = z.input<typeof shapes.updateUserBody>;
export type RegisterDeviceBody = z.input<typeof shapes.registerDeviceBody>;
export type DeclareVideoBody = z.input<typeof shapes.declareVideoBody>;
export type ChoosePlanBody = z.input<typeof shapes.choosePlanBody>;
export type UpdateSubscriptionBody = z.input<
  typeof shapes.updateSubscriptionBody
>;
export type SaveCompanyBody = z.input<typeof shapes.saveCompanyBody>;
export type DirectoryQuery = z.input<typeof shapes.directoryQuery>;
export type CreateGreetingBody = z.input<typeof shapes.createGreetingBody>;
export type UpdateGreetingBody = z.input<typeof shapes.updateGreetingBody>;
export type SendMessageBody = z.input<typeof shapes.sendMessageBody>;
export type StartThreadBody = z.input<typeof shapes.startThreadBody>;
export type UpdateThreadBody = z.input<typeof shapes.updateThreadBody>;
export type ThreadsQuery = z.input<typeof shapes.threadsQuery>;
