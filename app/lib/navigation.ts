import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type { Role } from '@shared/rules/profile';

export const tabsOf = {
  customer: ['home', 'history', 'assistant', 'inbox', 'account'],
  mechanic: ['jobs', 'inbox', 'account'],
  operator: ['queue', 'active', 'calls', 'team', 'account'],
} as const satisfies Record<Role, readonly string[]>;

const forEveryone = ['request-detail', 'settings', 'delete-account'] as const;

/** The screens that open over a role's tabs. */
export const stackOf = {
  customer: [
    ...forEveryone,
    'vehicles',
    'vehicle-form',
    'get-help',
    'tracking',
    'request-call',
    'call-detail',
    'chat',
    'plans',
    'refer',
    'wallet',
  ],
  mechanic: [...forEveryone, 'job', 'finished-jobs'],
  operator: [
    ...forEveryone,
    'dispatch',
    'plan-queue',
    'figures',
    'phone-in',
    'mechanic-form',
    'search',
    'regions',
    'region-editor',
    'region-import',
    'demand',
    'plan-editor',
  ],
} as const satisfies Record<Role, readonly string[]>;

export type TabName = (typeof tabsOf)[Role][number];
export type StackName = (typeof stackOf)[Role][number];
type ScreenName = TabName | StackName | 'phone' | 'code' | 'profile-setup';

/** Parameters show in the web app's address, so they are strings and never personal. */
interface Params {
  history: { tab?: 'service' | 'calls' } | undefined;
  'vehicle-form': { vehicleId?: string } | undefined;
  'get-help': { againFrom?: string } | undefined;
  tracking: { requestId: string };
  'request-call': { requestId?: string } | undefined;
  'call-detail': { callId: string };
  chat: { threadId?: string } | undefined;
  'request-detail': { requestId: string };
  job: { requestId: string };
  dispatch: { requestId: string };
  'mechanic-form': { mechanicId?: string } | undefined;
  'region-editor': { regionId?: string } | undefined;
}

type ParamsOf<Name> = Name extends keyof Params ? Params[Name] : undefined;
type ParamArgs<Name> =
  undefined extends ParamsOf<Name> ? [params?: ParamsOf<Name>] : [params: ParamsOf<Name>];

/** The props of a screen: `function Tracking({ route }: ScreenProps<'tracking'>)`. */
export interface ScreenProps<Name extends ScreenName> {
  route: { params: ParamsOf<Name> };
}

export type RootParams = { tabs: NavigatorScreenParams<ParamListBase> };

export const navigationRef = createNavigationContainerRef<RootParams>();

const tabNames = new Set<ScreenName>(Object.values(tabsOf).flat());

/** Opens a screen, from inside React or outside. Opening a tab closes the screens over the tabs. */
export function navigate<Name extends ScreenName>(name: Name, ...[params]: ParamArgs<Name>): void {
  const target = tabNames.has(name) ? { name: 'tabs', params: { screen: name, params } } : { name, params };
  navigationRef.dispatch(CommonActions.navigate(target.name, target.params, { pop: true }));
}

/** Opens a screen in place of this one, so that Back skips a form that is done. */
export function replace<Name extends StackName>(name: Name, ...[params]: ParamArgs<Name>): void {
  navigationRef.dispatch(StackActions.replace(name, params));
}

export const goBack = (): void => navigationRef.goBack();
