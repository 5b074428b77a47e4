import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/app/App';
import * as address from '@/services/serverUrl';
import { endSignIn, useSignIn } from '@/stores/signIn';
import { send } from './client';
import type { Facility, Member } from './facility';

configure({ asyncUtilTimeout: 15_000 });

// The presets' fetch reaches no network.
async function fetchThroughNode(url: string, { method, headers, body }) {
  const answer = await send(url, method, headers.Authorization?.replace('Bearer ', ''), body);
  return { status: answer.status, text: async () => JSON.stringify(answer.body) ?? '' };
}

/** Starts the whole app against a facility, signed in if given a member, at a link such as `teams/ID`. */
export function startApp(facility: Facility, member?: Member, path?: string) {
  // A real server answers when it likes, so its updates cannot be wrapped in act().
  Object.assign(globalThis, { fetch: fetchThroughNode, IS_REACT_ACT_ENVIRONMENT: false });
  jest.spyOn(address, 'serverUrl').mockImplementation((to = '') => facility.url + to);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `tipoff://${path}` : null);
  endSignIn('left');
  useSignIn.setState({ ended: null, session: member ? { token: member.token, userId: member.id } : null });
  render(<App />);
}

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
