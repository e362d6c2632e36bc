import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { CrashBoundary } from '../../src/components/CrashBoundary.js';
import { button, fill, INSETS, launchSignedIn, openTab, pick, punch, sees, tap } from './app.js';
import { dialog } from './native/modules.js';

const onAndroid = Platform.OS === 'android';
const emit = (...event) => act(async () => DeviceEventEmitter.emit(...event));

/** The sum of some style values over the native views around an element. */
function spaceAround(element, ...names) {
  if (!element) return 0;
  const style = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style) : undefined;
  return names.reduce((sum, name) => sum + (style?.[name] ?? 0), spaceAround(element.parent, ...names));
}

async function openCorrection() {
  await launchSignedIn();
  await punch('08:00', 'Clock in');
  await punch('17:00', 'Clock out');
  await tap('Closed');
  await tap('Correct times');
}

test("a time is corrected with the phone's own picker", async () => {
  await openCorrection();
  await pick('Clock out time', '2026-07-14T16:30');
  await sees(/^New net time: 8:30/);
  const asked = dialog.open.mock.calls.map(([{ value, is24Hour }]) => [new Date(value).getHours(), is24Hour]);
  expect(asked).toEqual(onAndroid ? [[17, true]] : []);
  await tap('Forgot to punch', 'radio');
  await tap('Save');
  await sees(/changed from 17:00 to 16:30/);
});

test("the keyboard lifts a sheet's fields and its save button", async () => {
  await openCorrection();
  const lift = () => spaceAround(button('Save'), 'paddingBottom');
  const before = lift();
  for (const { instance } of screen.UNSAFE_getAllByType(KeyboardAvoidingView))
    await act(() => instance._onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 640 } } }));
  await emit(onAndroid ? 'keyboardDidShow' : 'keyboardWillShow', {
    endCoordinates: { screenY: 380, height: 260 },
  });
  expect(lift() - before).toBe(260);
});

test('titles, tabs and save buttons stay clear of the status bar and the home bar', async () => {
  await launchSignedIn();
  const below = (element) => spaceAround(element, 'paddingBottom', 'marginBottom');
  expect(spaceAround(screen.getByText('Tue, Jul 14'), 'paddingTop')).toBe(INSETS.top);
  expect(below(screen.getByText('Days'))).toBe(INSETS.bottom);
  await openTab('Paystubs');
  await tap('Add paystub');
  expect(below(button('Save'))).toBe(INSETS.bottom);
  await tap('Back');
  await openTab('Days');
  await tap('Mon, Jul 13');
  expect(below(button('Save'))).toBe(INSETS.bottom);
});

test("going back, with Android's button too, asks before it loses what was typed", async () => {
  const goBack = (label) => (onAndroid ? emit('hardwareBackPress') : tap(label));
  await openCorrection();
  fill('Reason', 'The bus was late');
  await goBack('Close');
  await sees('Leave without saving?');
  await goBack('Keep editing');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The bus was late');
  await goBack('Close');
  await tap('Leave without saving');
  await goBack('Back');
  await sees('Not clocked in');

  await openTab('Paystubs');
  await tap('Add paystub');
  fill('Gross', '600');
  await goBack('Back');
  await tap('Leave without saving');
  await sees('Add a paystub to compare it with your own record.');
});

test("a crash is explained in the worker's language, and the app can be tried again", () => {
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Fragile = jest.fn(() => {
    throw new Error('Broken');
  });
  render(
    <CrashBoundary getLanguage={() => 'es'}>
      <Fragile />
    </CrashBoundary>,
  );
  Fragile.mockImplementation(() => null);
  fireEvent.press(button('Reintentar'));
  expect(screen.toJSON()).toBeNull();
  report.mockRestore();
});
