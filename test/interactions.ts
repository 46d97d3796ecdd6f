import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { confirmPickerValue } from './fakes/date-time-picker';

/** Presses the control whose label, or one of whose texts, is `name`. */
export async function pressControl(role, name, queries = screen) {
  fireEvent.press(await queries.findByRole(role, { name }));
}

export function pressButton(name, queries = screen) {
  return pressControl('button', name, queries);
}

export function pressTab(name, queries = screen) {
  return pressControl('tab', name, queries);
}

export async function enterText(label, text, queries = screen) {
  fireEvent.changeText(await queries.findByLabelText(label), text);
}

/** Sets the date or time field `label` to `value`, or to its suggested value when omitted. */
export async function pickDate(label, value?) {
  await pressButton(label);
  await confirmPickerValue(value);
}

/** Opens the picker field `label` and chooses `itemLabel`. */
export async function pickItem(label, itemLabel) {
  await pressButton(label);
  await enterText('Search', itemLabel);
  await pressControl('radio', itemLabel);
}

/** Opens the multiple picker `label`, toggles each of `itemLabels`, and closes it. */
export async function pickItems(label, itemLabels) {
  await pressButton(label);
  for (const itemLabel of itemLabels) {
    await enterText('Search', itemLabel);
    await pressControl('checkbox', itemLabel);
  }
  await pressButton('Done');
}

export async function openClient(name, tabLabel?) {
  await pressTab('Clients');
  await pressButton(name);
  if (tabLabel) await pressTab(tabLabel);
}

export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
