import { AxiosError, type AxiosAdapter } from 'axios';

export interface Network {
  adapter: AxiosAdapter;
  setOnline(isOnline: boolean): void;
}

/** Fails every request as axios does in airplane mode. */
export const offlineAdapter: AxiosAdapter = (config) =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

export function createNetwork(onlineAdapter: AxiosAdapter): Network {
  let adapter = onlineAdapter;
  return {
    adapter: (config) => adapter(config),
    setOnline(isOnline) {
      adapter = isOnline ? onlineAdapter : offlineAdapter;
    },
  };
}
