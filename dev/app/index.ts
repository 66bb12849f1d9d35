import { getConfiguredApiUrl } from '@nowlane/mobile/src/config/apiUrl';
import { registerApp } from '@nowlane/mobile/src/root/registerApp';
import { createProductionServices } from '@nowlane/mobile/src/services/productionServices';
import { DemoSignIn } from './DemoSignIn';
import { DevPanel } from './DevPanel';
import { createFakeBilling } from './fakeBilling';
import { SampleCalendarControls } from './SampleCalendarControls';
import { SampleNotionControls } from './SampleNotionControls';
import { createFakePush } from './fakePush';
import { createFakeSignInSheets } from './fakeSignInSheets';

// Not validated: a development build on a phone reaches the API over plain HTTP.
const services = createProductionServices(getConfiguredApiUrl());

registerApp({
  ...services,
  signInSheets: createFakeSignInSheets(services.apiUrl),
  createBilling: createFakeBilling,
  createPush: createFakePush,
  slots: {
    SignInFooter: DemoSignIn,
    MoreFooter: DevPanel,
    CalendarIntegrationFooter: SampleCalendarControls,
    NotionIntegrationFooter: SampleNotionControls,
  },
});
