import type { Page } from '@playwright/test';
import axios from 'axios';

import { FakeServer } from '../../test/fakeServer';
import type { Reply } from '../../test/fakeServer/reply';
import type { PreviewDriver } from './previewDriver';

/** Answers the preview's requests from memory, so that a test can script any reply. */
export async function connectFakeApi(page: Page, preview: PreviewDriver): Promise<FakeServer> {
  const server = new FakeServer();
  const { apiUrl } = await preview.call('getStatus');
  await page.route(`${apiUrl}/**`, async (route) => {
    const request = route.request();
    const { pathname, searchParams } = new URL(request.url());
    const { status, headers, data } = await axios.request<string>({
      adapter: server.adapter,
      method: request.method(),
      url: pathname,
      params: Object.fromEntries(searchParams),
      headers: request.headers(),
      data: request.postData(),
      transformRequest: [],
      transformResponse: [],
    });
    await route.fulfill({
      status,
      headers: { ...(headers as Reply['headers']), 'access-control-expose-headers': '*' },
      body: data,
    });
  });
  await preview.call('setOnline', true);
  return server;
}
