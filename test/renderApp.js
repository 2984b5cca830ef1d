/** Drives the whole app through its screens, on the fakes. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import { createFakeServices } from './fakes/createFakeServices';
import { settlePromises } from './fakes/settlePromises';

const ANIMATION_MS = 600;

/** Runs `action`, then lets promises, animations and overlays finish. */
export const runAndSettle = async (action = () => {}) => {
  await act(async () => {
    await action();
    await settlePromises();
  });
  await act(async () => {
    jest.advanceTimersByTime(ANIMATION_MS);
    await settlePromises();
  });
};

export const launchApp = async services => {
  render(<App services={services} />);
  await runAndSettle();
  return services;
};

/** Launches on a new phone; `options` are those of createFakeServices. */
export const renderApp = options => launchApp(createFakeServices(options));

export const closeApp = () => screen.unmount();

export const restartApp = services => {
  closeApp();
  return launchApp(services);
};

export const advanceTime = (services, durationMs) =>
  runAndSettle(() => services.clock.advanceBy(durationMs));

export const advanceTimeTo = (services, isoInstant) =>
  advanceTime(services, Date.parse(isoInstant) - services.clock.getNow());

/** Presses the control with `role` whose accessible name is `name`. */
export const press = (name, role = 'button') =>
  runAndSettle(() => {
    fireEvent.press(screen.getByRole(role, { name }));
  });

export const typeText = (label, text) =>
  runAndSettle(() => {
    const input = screen
      .getAllByLabelText(label)
      .find(element => element.type === 'TextInput');
    fireEvent.changeText(input, text);
  });

export const runAccessibilityAction = (element, actionName) =>
  runAndSettle(() => {
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  });

/** The list row of the alarm whose label is `label`. */
export const getRow = label =>
  screen.getByRole('button', { name: new RegExp(`^\\d[^,]*, ${label},`) });

export const openAlarm = label =>
  runAndSettle(() => {
    fireEvent.press(getRow(label));
  });

/** Types `text` as the time in the open editor. */
export const setTime = async text => {
  await press('Type the time');
  await typeText('Time', text);
  await press('Done');
};

/** The labels of the list's rows, from the top. */
export const listRowLabels = () =>
  screen
    .queryAllByRole('button')
    .filter(element => element.props.accessibilityActions)
    .map(element => element.props.accessibilityLabel.split(', ')[1]);
