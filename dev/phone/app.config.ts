// Expo transpiles only this file; the loader handles the TypeScript file that it imports.
import 'tsx/cjs';

import { createAppConfig } from '@inkhop/mobile/app.config';

export default createAppConfig({
  name: 'Inkhop Dev',
  applicationId: 'app.inkhop.mobile.dev',
  appDirectory: '../../apps/mobile',
});
