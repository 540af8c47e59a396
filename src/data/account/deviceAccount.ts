import { secrets } from '@src/platform/secrets';
import { logbook } from '@src/storage/deviceStorage';

import { requestApi } from '../api/client';
import { createAccountKeeper } from './account';

export const account = createAccountKeeper({ request: requestApi, secrets, logbook });
