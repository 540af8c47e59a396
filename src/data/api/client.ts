import { apiAddress } from '@src/platform/apiAddress';

import { createApiRequest } from './apiRequest';

export { ApiError, type ApiProblem, hasProblem } from './apiRequest';

export const requestApi = createApiRequest(apiAddress, (url, init) => fetch(url, init));
