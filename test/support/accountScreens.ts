import { configure, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServer } from '../fakeServer';
import { EMAIL, linkAccount } from './account';
import { createItemDraft } from './drafts';
import type { RenderAppOptions, RenderedApp } from './renderApp';
import { renderOnSettings } from './settingsScreens';

// A request and the renders after it can outlast the default second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

/** Waits for the button to appear, then presses it. */
export async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** An empty phone whose requests go to `server`. */
export function renderSettings(
  server: FakeServer,
  options?: RenderAppOptions,
): Promise<RenderedApp> {
  return renderOnSettings({ arrange: undefined, ...options, apiAdapter: server.adapter });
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
