import { afterEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Role } from '@rural-cargo/shared';
import type { Session } from '@rural-cargo/shared/wire';
import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../src/App';
import { navigationRef } from '../../../src/navigation/navigation-ref';
import { userDataFor } from '../../../src/offline/user-data';
import { writeSecret } from '../../../src/store/secret';
import { useSession } from '../../../src/store/session.store';
import { useSettings } from '../../../src/store/settings.store';

/** What seeded-api.mts made. */
export const seeded = JSON.parse(process.env.SEEDED_API ?? '');

configure({ asyncUtilTimeout: 30_000 });

const errors: string[] = [];
jest.spyOn(console, 'error').mockImplementation((message: unknown, ...rest: unknown[]) => {
  // Replies from a real server arrive outside act().
  if (!/\bact\(/.test(String(message))) errors.push([message, ...rest].join(' '));
});

afterEach(async () => {
  await cleanup();
  // The drawer stops its animations in the next frame, which must come before Jest tidies up.
  await new Promise((resolve) => setTimeout(resolve));
  useSession.setState({ session: null });
  await userDataFor(null);
  await AsyncStorage.clear();
  expect(errors.splice(0)).toEqual([]);
});

/** Starts the whole app, as a phone on which `session` is signed in. */
export async function renderApp(options: { session?: Session; role?: Role } = {}) {
  const { session, role = null } = options;
  await writeSecret(session ? JSON.stringify(session) : null);
  useSettings.setState({ role, language: 'en' });
  await render(<App />);
  await screen.findAllByRole('heading');
}

export async function visit(...route: Parameters<typeof navigationRef.navigate>) {
  await act(() => navigationRef.navigate(...route));
}

export async function see(words: string | RegExp) {
  expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();
}

export async function tap(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}
