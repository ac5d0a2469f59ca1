import { act, screen, waitFor } from '@testing-library/react-native';

import { pendingInvitation } from '@/features/links';
import { en } from '@/i18n/en';
import type { RouteName, ScreenProps } from '@/lib/routes';
import { navigationRef } from '@/lib/routes/navigation';
import { buildMember } from '@dev/seed/factories';
import type { Member } from '@domain/members/member';
import { renderApp } from '@test/native/renderApp';
import { createSampleClub, SAMPLE_IDS } from '@test/native/sampleClub';

import { ACTIVE_MEMBERS, type Audience } from './audience';
import { NAVIGATION_MODULES } from './modules';
import { listScreens, listTabs } from './registry';

jest.mock('@/platform/brightness', () => ({ raiseBrightness: async () => async () => undefined }));
jest.mock('expo-camera', () => ({
  PermissionStatus: require('expo').PermissionStatus,
  CameraView: require('react-native').View,
  useCameraPermissions: require('expo').createPermissionHook({
    getMethod: async () => ({ granted: true, status: 'granted' }),
  }),
}));
jest.mock('react-native-passkeys', () => ({ isSupported: () => true }));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const { eventId, ticketId, orderId, conversationId, raffleId, jobId, businessId, reportId, memberId } =
  SAMPLE_IDS;
const email = 'selin@example.com';

const VIEWERS: Record<Audience, Member | null> = {
  guest: null,
  pending: buildMember({ status: 'pending' }),
  suspended: buildMember({ status: 'suspended', statusReason: 'Repeated spam' }),
  member: buildMember(),
  admin: buildMember({ role: 'admin', tier: 'vip' }),
};

type ScreenCases = {
  [Name in Exclude<RouteName, 'Tabs'>]: [expectedText: string, params?: ScreenProps<Name>['params']][];
};

/** Where a screen loads data, its expected text or field value comes from that data. */
const SCREEN_CASES: ScreenCases = {
  Events: [['Winter Gala']],
  Wallet: [['K7M 4QX']],
  Chat: [['Ferry at six?']],
  Community: [
    ['Theatre Night', { segment: 'raffles' }],
    ['Studio Manager', { segment: 'jobs' }],
    ['Lodos Prints', { segment: 'directory' }],
  ],
  Profile: [[en.profile.signOut.action]],

  Welcome: [[en.common.appName]],
  SignUp: [[email, { email }]],
  PasswordSignIn: [[email, { email }]],
  Recovery: [[email, { email }]],
  EmailCode: [[email, { email, purpose: 'recovery' }]],
  Password: [['password']],
  Passkeys: [['Work phone']],
  WaitingForApproval: [['Waiting for approval']],
  Suspended: [['Repeated spam']],
  Invitation: [['Winter Gala']],
  LegalPage: [['Privacy', { pageName: 'privacy' }]],
  EditProfile: [['Selin']],
  DeleteAccount: [['Delete']],
  Inbox: [['See you soon']],
  NotificationSettings: [['Notification']],
  VipUpgrade: [['VIP']],
  BlockedMembers: [['Zehra']],

  EventDetail: [['Winter Gala', { eventId }]],
  Checkout: [['₺1,250', { eventId }]],
  Order: [['₺1,250', { orderId }]],
  TicketDetail: [['K7M 4QX', { ticketId }]],
  TransferTicket: [['Elif', { ticketId }]],
  Thread: [['Ferry at six?', { conversationId }]],
  NewConversation: [['Elif']],
  ConversationDetails: [['Elif', { conversationId }]],
  AddGroupMembers: [['Nil', { conversationId }]],
  RaffleDetail: [['Theatre Night', { raffleId }]],
  JobDetail: [['Studio Manager', { jobId }]],
  JobForm: [['Company'], ['Studio Manager', { jobId }]],
  BusinessDetail: [['Lodos Prints', { businessId }]],
  BusinessForm: [['Lodos Prints', { businessId }]],

  AdminHome: [['Members']],
  Applicants: [['İpek']],
  Members: [['Elif']],
  MemberDetail: [['elif@example.com', { memberId }]],
  AuditLog: [['Nil']],
  Reports: [['Studio Manager']],
  ReportDetail: [['Studio Manager', { reportId }]],
  AdminEvents: [['Winter Gala']],
  EventForm: [['Istanbul'], ['Winter Gala', { eventId }], ['Winter Gala', { templateId: eventId }]],
  EventDashboard: [['₺1,250', { eventId }]],
  EventOrders: [['₺1,250', { eventId }]],
  MessageHolders: [['Winter Gala', { eventId }]],
  DoorScanner: [['Winter Gala', { eventId }]],
  GuestList: [['K7M 4QX', { eventId }]],
  ScanLog: [['Selin', { eventId }]],
  AdminRaffles: [['Theatre Night', { status: 'open' }]],
  AdminRaffle: [['Theatre Night', { raffleId }]],
  RaffleForm: [['Prize'], ['Theatre Night', { raffleId }]],
  AdminBusinesses: [['Lodos Prints', { status: 'listed' }]],
  BusinessOwnerPicker: [['Elif']],
  AdminBusinessForm: [['Category'], ['Elif', { ownerId: memberId }]],
};

function countMatches(text: string) {
  const options = { exact: false };
  return screen.queryAllByText(text, options).length + screen.queryAllByDisplayValue(text, options).length;
}

/** Replaces the whole stack, so that no other screen's text can satisfy an assertion. */
async function showRoute(name: string, params: object | undefined, isTab: boolean) {
  const routes = [{ name, params }];
  await act(async () =>
    navigationRef.resetRoot({ routes: isTab ? [{ name: 'Tabs', state: { routes } }] : routes }),
  );
}

test('every Community segment has a case', () => {
  const segments = NAVIGATION_MODULES.flatMap(({ communitySegments = [] }) => communitySegments);
  expect(SCREEN_CASES.Community.map(([, params]) => params?.segment)).toEqual(
    segments.map(({ name }) => name),
  );
});

test.each(Object.keys(VIEWERS) as Audience[])(
  'renders every screen and tab of audience %s',
  async (audience) => {
    const failures: string[] = [];
    let routeName = 'launch';
    for (const method of ['warn', 'error'] as const) {
      jest
        .spyOn(console, method)
        .mockImplementation((...args) => failures.push(`${routeName}: ${args.join(' ')}`));
    }
    await pendingInvitation.setValue({ referralCode: 'K7M4QXAB', eventId });
    await renderApp(createSampleClub(VIEWERS[audience]));

    const tabs = ACTIVE_MEMBERS.includes(audience) ? listTabs() : [];
    for (const route of [...tabs, ...listScreens(audience)]) {
      routeName = route.name;
      const cases = SCREEN_CASES[route.name as keyof ScreenCases] ?? [];
      if (cases.length === 0) failures.push(`${routeName}: no entry in SCREEN_CASES`);
      for (const [expectedText, params] of cases) {
        await showRoute(routeName, params, 'icon' in route);
        await waitFor(() => expect(countMatches(expectedText)).toBeGreaterThan(0)).catch(() =>
          failures.push(`${routeName}: "${expectedText}" is missing`),
        );
        if (countMatches(en.common.errors.crashMessage) > 0) failures.push(`${routeName}: error boundary`);
      }
    }
    // The tab navigator's animation timer can fire between two act scopes.
    expect(failures.filter((failure) => !/not wrapped in act.*BottomTabView/s.test(failure))).toEqual([]);
  },
);
