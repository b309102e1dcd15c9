import { configure, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServer } from '../fakeServer';
import { EMAIL, linkAccount } from './account';
import { createItemDraft } from './drafts';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

// A request and the renders after it can outlast the default second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

/** Waits for the button to appear, then presses it. */
export async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function renderSettings(
  server: FakeServer,
  options?: RenderAppOptions,
): Promise<RenderedApp> {
  const app = await renderApp({ ...options, apiAdapter: server.adapter });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  return app;
}

/** A linked phone with one item, Zinc. */
export function renderLinkedSettings(server: FakeServer): Promise<RenderedApp> {
  return renderSettings(server, {
    async arrange({ actions }) {
      actions.saveItem(createItemDraft({ name: 'Zinc' }));
      await linkAccount(actions, server);
    },
  });
}

/** Goes from Settings to the link screen and submits `email`. */
export async function submitEmail(email = EMAIL): Promise<void> {
  await pressButton('Link account');
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Send code');
}

export async function enterCode(getCode: () => string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), getCode());
}

export async function linkThroughScreens(server: FakeServer): Promise<void> {
  await submitEmail();
  await enterCode(() => server.signIn.readCode(EMAIL));
  await screen.findByRole('heading', { name: 'Account linked' });
}
