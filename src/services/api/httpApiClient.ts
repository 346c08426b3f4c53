import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { ApiClient, RequestContext } from './ApiClient';
import { ApiError } from './ApiError';
import { translateHttpError } from './translateHttpError';

export function createHttpApiClient(): ApiClient {
  return {
    getHealth: context => requestJson(context, { url: '/health' }),
    signIn: (context, data) => requestJson(context, { method: 'POST', url: '/auth/sign-in', data }),
    refreshToken: context => requestJson(context, { method: 'POST', url: '/auth/refresh' }),
    signOut: async context => {
      await sendHttpRequest(context, { method: 'POST', url: '/auth/sign-out' });
    },
    getProfile: context => requestJson(context, { url: '/me' }),
    getStats: (context, today) => requestJson(context, { url: '/stats', params: { today } }),
    getRecentAssets: (context, count) =>
      requestJson(context, { url: '/assets', params: { recent: count } }),
    searchAssets: (context, query) => requestJson(context, { url: '/assets', params: query }),
    lookUpAssets: (context, value) =>
      requestJson(context, { url: '/assets/lookup', params: { value } }),
    listAssets: (context, query) => requestJson(context, { url: '/assets/list', params: query }),
    getAsset: (context, assetId) =>
      requestJson(context, { url: `/assets/${encodeURIComponent(assetId)}` }),
  };
}

async function requestJson<Body>(
  context: RequestContext,
  config: AxiosRequestConfig,
): Promise<Body> {
  const { data } = await sendHttpRequest<Body>(context, config);

  // A captive portal answers every URL with 200 and an HTML page.
  if (typeof data !== 'object' || data === null) {
    throw new ApiError('invalid_response', `${config.url} did not return a JSON object`);
  }
  return data;
}

async function sendHttpRequest<Body>(
  { serverUrl, accessToken, signal }: RequestContext,
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  const headers = accessToken === undefined ? {} : { Authorization: `Bearer ${accessToken}` };

  try {
    return await axios.request<Body>({ ...config, baseURL: serverUrl, headers, signal });
  } catch (error) {
    throw translateHttpError(error);
  }
}
