import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { Project } from '@/domain/records';
import type { Services } from '@/services/services';

import { createFakeServices } from './fakes/fakeServices';
import { createProjectContents, type SheetOptions } from './sheetBuilders';

const LAYOUT_PASS_COUNT = 4;
const LAYOUT_PASS_INTERVAL_MS = 150;
const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
  persist() {},
};

const measuredViews = new WeakSet();

/** Jest has no layout engine, so each view that asks for its size is given the same one. */
function measureNewViews() {
  const views = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout && !measuredViews.has(node),
  );
  for (const view of views) {
    measuredViews.add(view);
    view.props.onLayout(LAYOUT_EVENT);
  }
}

/** Runs pending promises, timers and layout until any transition has finished. */
export async function finishTransitions() {
  // A screen, its list and the list's items each appear one layout pass after their parent.
  for (let passIndex = 0; passIndex < LAYOUT_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(LAYOUT_PASS_INTERVAL_MS));
    act(measureNewViews);
  }
}

export async function renderApp(services: Services) {
  render(<App services={services} />);
  await finishTransitions();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await finishTransitions();
}

export async function fillField(name: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(name), text);
  await finishTransitions();
}

/** Renders the app on fake services with one scene, and opens that scene's Sheet. */
export async function renderSheet(
  scene: SheetOptions,
  projectFields: Partial<Project> = {},
  settings = {},
) {
  const contents = createProjectContents([scene], projectFields);
  const services = await createFakeServices([contents]);
  await services.settingsStorage.setItem('settings', JSON.stringify(settings));
  await renderApp(services);
  await pressControl(new RegExp(`^${contents.project.name},`));
  await pressControl(new RegExp(`^${contents.sheets[0].scene.name},`));
  return services;
}

/** Performs a screen reader action of a grid row, such as `Edit Fox`. */
export async function performRowAction(frame: number, actionLabel: string) {
  const row = await screen.findByLabelText(new RegExp(`^Frame ${frame},`));
  const { name } = row.props.accessibilityActions.find(({ label }) => label === actionLabel);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await finishTransitions();
}
