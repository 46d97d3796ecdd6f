import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '@/app';
import {
  enterText,
  pickItem,
  pressButton,
  pressControl,
  pressTab,
  waitForTextRemoval,
} from '@/test/interactions';
import { createDevice, launchApp, setWindowSize, waitForToday } from '@/test/render-app';
import { setUpTestApi } from '@/test/test-api';

const api = setUpTestApi();
let admin;
beforeEach(async () => {
  admin = await api.createAdmin();
});

describe('to-dos', () => {
  test('a new to-do is due today and can be linked to a client', async () => {
    const client = await admin.createClient();
    await launchApp(api, admin);
    await pressButton('Add to-do');
    await enterText('To-do', 'Send footage');
    await pickItem('Client', 'Léo Barrère');
    await pressButton('Save');
    await waitFor(async () =>
      expect(await admin.getItems('/todos')).toMatchObject([
        { text: 'Send footage', dueDate: '2025-03-01', clientId: client.id },
      ]),
    );
  });

  test('checking off a to-do can be undone', async () => {
    await admin.createTodo({ dueDate: '2025-02-27' });
    await launchApp(api, admin);
    await pressControl('checkbox', 'Call the club');
    await waitFor(async () =>
      expect(await admin.getItems('/todos')).toMatchObject([{ done: true }]),
    );
    await pressButton('Undo');
    await waitFor(async () =>
      expect(await admin.getItems('/todos')).toMatchObject([{ done: false }]),
    );
  });

  test('a completed to-do can be unchecked under Done', async () => {
    await admin.createTodo({ done: true });
    await launchApp(api, admin);
    await pressButton('Done (1)');
    await pressControl('checkbox', 'Call the club');
    await waitFor(async () =>
      expect(await admin.getItems('/todos')).toMatchObject([{ done: false }]),
    );
  });

  test('Done starts with the ten latest to-dos', async () => {
    for (let index = 0; index <= 10; index += 1) {
      await admin.createTodo({ text: `Call ${index}`, done: true });
    }
    await launchApp(api, admin);
    await pressButton('Done (11)');
    const checkboxes = screen.getAllByRole('checkbox', { checked: true });
    expect(checkboxes).toHaveLength(10);
    expect(checkboxes[0]).toHaveAccessibleName('Call 10');
  });

  test('an archived client is labelled', async () => {
    const { id: clientId } = await admin.createClient();
    await admin.createTodo({ clientId, dueDate: '2025-03-01' });
    await admin.delete(`/clients/${clientId}`);
    await launchApp(api, admin);
    expect(screen.getByRole('button', { name: 'Call the club' })).toHaveTextContent(/Archived/);
  });

  test('future and undated to-dos are collapsed under Later', async () => {
    await admin.createTodo({ dueDate: '2025-03-02' });
    await admin.createTodo({ dueDate: null });
    await launchApp(api, admin);
    expect(screen.queryByText('Call the club')).toBeNull();
    await pressButton('Later (2)');
    expect(screen.getAllByText('Call the club')).toHaveLength(2);
  });
});

describe('deadlines', () => {
  test('an own deadline due today replaces "Nothing due today"', async () => {
    await admin.createClient({ mandateEndDate: '2025-03-01' });
    await launchApp(api, admin);
    expect(screen.queryByText('Nothing due today')).toBeNull();
  });

  test('the deadline of a colleague’s client leaves "Nothing due today"', async () => {
    await (await api.createAgent()).createClient({ mandateEndDate: '2025-03-01' });
    await launchApp(api, admin);
    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
  });

  test('"Mine" hides the deadlines of a colleague’s client', async () => {
    await (await api.createAgent()).createClient({ mandateEndDate: '2025-03-10' });
    await launchApp(api, admin);
    await screen.findByText('Mandates');
    await pressButton('Mine');
    expect(screen.queryByText('Mandates')).toBeNull();
  });
});

describe('feed', () => {
  test('a note written on one device appears on another agent’s Today with no action', async () => {
    await admin.createClient();
    const authorDevice = await createDevice(api, admin);
    const readerDevice = await createDevice(api, await api.createAgent());
    render(
      <View>
        <View testID="author">
          <App adapters={authorDevice} />
        </View>
        <View testID="reader">
          <App adapters={readerDevice} />
        </View>
      </View>,
    );
    const author = within(screen.getByTestId('author'));
    const reader = within(screen.getByTestId('reader'));
    await waitForToday(reader);

    await pressTab('Clients', author);
    await pressButton('Léo Barrère', author);
    await pressTab('Notes', author);
    await enterText('New note', 'Fit for Saturday', author);
    await pressButton('Post note', author);

    expect(await reader.findByText('Fit for Saturday')).toBeOnTheScreen();
  });

  test('a chip shows only its kind', async () => {
    await admin.createNote();
    await admin.createSubmission({ status: 'interested', clubComment: 'Send footage' });
    await launchApp(api, admin);
    await screen.findByText('Send footage');
    await pressButton('Notes');
    await waitForTextRemoval('Send footage');
    expect(screen.getByText('Called the coach')).toBeOnTheScreen();
  });

  test('on a phone, the feed is not mounted behind the agenda', async () => {
    setWindowSize('phone');
    await launchApp(api, admin);
    expect(
      screen.queryByText('List opened', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  test('on a phone, a note in the Feed segment opens its client’s notes', async () => {
    setWindowSize('phone');
    await admin.createNote({ clientId: (await admin.createClient()).id });
    await launchApp(api, admin);
    await pressTab('Feed');
    await pressButton('Called the coach');
    expect(await screen.findByRole('tab', { name: 'Notes' })).toBeSelected();
  });

  test('scrolling to the end loads older items', async () => {
    for (let index = 0; index <= 50; index += 1) await admin.createNote({ body: `Note ${index}` });
    await launchApp(api, admin);
    await screen.findByText('Note 50');
    const nativeEvent = {
      contentOffset: { x: 0, y: 4200 },
      contentSize: { width: 400, height: 5000 },
      layoutMeasurement: { width: 400, height: 900 },
    };
    fireEvent.scroll(screen.getByLabelText('Feed'), { nativeEvent });
    expect(await screen.findByText('Note 0')).toBeOnTheScreen();
  });
});
