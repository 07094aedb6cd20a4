import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { createStandIns } from '@/dev/standIns';
import { finishOnboarding, FRESH_PROGRESS } from '@/src/progress/progress';
import { PROGRESS_KEY } from '@/src/progress/storedProgress';

const laidOut = new WeakSet();

/** Jest lays nothing out, and a carousel or a sheet shows nothing until it has a size. */
async function layOut() {
  const views = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout && !laidOut.has(node),
  );
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } }, persist() {} };
  await act(async () => {
    for (const view of views) {
      laidOut.add(view);
      view.props.onLayout(event);
    }
  });
}

export async function wait(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** A size takes a few frames to travel between React and the animation runtime. */
async function settle() {
  for (let frame = 0; frame < 4; frame += 1) {
    await layOut();
    await wait(20);
  }
}

/** A phone on which the introduction has been seen. A fresh install is `createStandIns()`. */
export function usedPhone(progress = FRESH_PROGRESS) {
  const phone = createStandIns();
  phone.storage.items.set(PROGRESS_KEY, JSON.stringify(finishOnboarding(progress)));
  return phone;
}

export async function launch(phone = usedPhone()) {
  await renderAsync(<App services={phone} />);
  await settle();
  return phone;
}

export async function relaunch(phone) {
  await screen.unmountAsync();
  await launch(phone);
}

export async function press(element) {
  await userEvent
    .setup({ advanceTimers: (ms) => act(() => jest.advanceTimersByTime(ms)) })
    .press(element);
  await settle();
}

export async function tap(name, role = 'button') {
  await press(screen.getByRole(role, { name }));
}

export async function openTab(name) {
  await tap(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function search(text) {
  await userEvent.paste(screen.getByRole('searchbox'), text);
}
