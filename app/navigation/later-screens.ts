import { MechanicRuntime } from '@/components/mechanic-runtime';
import Account from '@/screens/common/account';
import DeleteAccount from '@/screens/common/delete-account';
import Inbox from '@/screens/common/inbox';
import RequestDetail from '@/screens/common/request-detail';
import Settings from '@/screens/common/settings';
import Assistant from '@/screens/customer/assistant';
import CallDetail from '@/screens/customer/call-detail';
import Chat from '@/screens/customer/chat';
import GetHelp from '@/screens/customer/get-help';
import History from '@/screens/customer/history';
import Plans from '@/screens/customer/plans';
import Refer from '@/screens/customer/refer';
import RequestCall from '@/screens/customer/request-call';
import Tracking from '@/screens/customer/tracking';
import VehicleForm from '@/screens/customer/vehicle-form';
import Vehicles from '@/screens/customer/vehicles';
import Wallet from '@/screens/customer/wallet';
import FinishedJobs from '@/screens/mechanic/finished-jobs';
import Job from '@/screens/mechanic/job';
import Jobs from '@/screens/mechanic/jobs';
import Active from '@/screens/operator/active';
import Calls from '@/screens/operator/calls';
import Demand from '@/screens/operator/demand';
import Dispatch from '@/screens/operator/dispatch';
import Figures from '@/screens/operator/figures';
import MechanicForm from '@/screens/operator/mechanic-form';
import PhoneIn from '@/screens/operator/phone-in';
import PlanEditor from '@/screens/operator/plan-editor';
import PlanQueue from '@/screens/operator/plan-queue';
import Queue from '@/screens/operator/queue';
import RegionEditor from '@/screens/operator/region-editor';
import RegionImport from '@/screens/operator/region-import';
import Regions from '@/screens/operator/regions';
import Search from '@/screens/operator/search';
import Team from '@/screens/operator/team';

/** All that sign-in and Home do not need. The web app fetches it as one file, after they show. */
export const laterScreens = {
  history: History,
  assistant: Assistant,
  vehicles: Vehicles,
  'vehicle-form': VehicleForm,
  'get-help': GetHelp,
  tracking: Tracking,
  'request-call': RequestCall,
  'call-detail': CallDetail,
  chat: Chat,
  plans: Plans,
  refer: Refer,
  wallet: Wallet,
  inbox: Inbox,
  account: Account,
  'request-detail': RequestDetail,
  settings: Settings,
  'delete-account': DeleteAccount,
  jobs: Jobs,
  job: Job,
  'finished-jobs': FinishedJobs,
  queue: Queue,
  active: Active,
  team: Team,
  calls: Calls,
  dispatch: Dispatch,
  'plan-queue': PlanQueue,
  figures: Figures,
  'phone-in': PhoneIn,
  'mechanic-form': MechanicForm,
  search: Search,
  regions: Regions,
  'region-editor': RegionEditor,
  'region-import': RegionImport,
  demand: Demand,
  'plan-editor': PlanEditor,
  'mechanic-runtime': MechanicRuntime,
};

export type LaterName = keyof typeof laterScreens;
