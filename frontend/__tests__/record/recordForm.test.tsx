import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, Linking } from 'react-native';
import { ChecklistScreen } from '../../components/record/ChecklistScreen';
import { MoodScreen } from '../../components/record/MoodScreen';
import { RecordLayout } from '../../components/record/RecordLayout';
import { SymptomScreen } from '../../components/record/SymptomScreen';
import { echoId, type FakeRoutes } from '../support/fakeApi';
import { buildEntry, buildItem, CATALOGUE } from '../support/fixtures';
import { renderScreen } from '../support/renderScreen';

const routes = {
  'record/_layout': RecordLayout,
  'record/index': ChecklistScreen,
  'record/symptom/[symptomId]': SymptomScreen,
  'record/mood': MoodScreen,
  mission: () => null,
};

async function renderForm(api: FakeRoutes = {}, now?: Date) {
  const rendered = await renderScreen(() => null, {
    routes,
    initialUrl: '/record',
    now,
    api: { 'POST /entries': echoId, ...api },
  });
  return () => rendered.api.listBodies('POST /entries');
}

async function pressControl(role: 'button' | 'checkbox' | 'radio', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function openSymptom(name: string, grade: RegExp) {
  await pressControl('checkbox', name);
  await pressControl('button', /^Continue with/);
  await pressControl('radio', grade);
}

it('asks for a required answer before moving on', async () => {
  await renderForm();
  await openSymptom('Nausea', /^Mild,/);

  await pressControl('button', 'Next: your mood');

  expect(screen.getByText('Please answer this question.')).toBeOnTheScreen();
});

it('saves a partial revision at an alerting page, though a question is unanswered', async () => {
  const listSaves = await renderForm();
  await openSymptom('Nausea', /^Severe,/);

  await pressControl('button', 'Tell my care team');

  expect(await screen.findByText('Contact your care team now')).toBeOnTheScreen();
  await waitFor(() =>
    expect(listSaves()).toMatchObject([
      { date: '2027-01-12', isPartial: true, items: [{ symptomId: 'nausea', grade: 3 }] },
    ]),
  );
});

it('reads a temperature with a decimal comma', async () => {
  const listSaves = await renderForm();
  await openSymptom('Aches and pains', /^Mild,/);

  await pressControl('radio', '°C');
  fireEvent.changeText(screen.getByLabelText(/What is your temperature/), '38,2');
  await pressControl('button', 'Tell my care team');

  await waitFor(() =>
    expect(listSaves()).toMatchObject([{ items: [{ answers: [{ number: 38.2, unit: 'C' }] }] }]),
  );
});

it('names the problem with an impossible temperature', async () => {
  await renderForm();
  await openSymptom('Aches and pains', /^Mild,/);

  await pressControl('radio', '°C');
  fireEvent.changeText(screen.getByLabelText(/What is your temperature/), '100.4');
  await pressControl('button', 'Next: your mood');

  expect(screen.getByText(/Enter a number from 30 to 45/)).toBeOnTheScreen();
});

it('alerts for a graded fever whose temperature is mistyped', async () => {
  const listSaves = await renderForm();
  await openSymptom('Fever or chills', /^Moderate,/);

  fireEvent.changeText(screen.getByLabelText('What was your highest temperature?'), '395');
  await pressControl('button', 'Tell my care team');

  expect(await screen.findByText('Contact your care team now')).toBeOnTheScreen();
  await waitFor(() =>
    expect(listSaves()).toMatchObject([{ items: [{ symptomId: 'fever', grade: 2, answers: [] }] }]),
  );
});

describe('a fever temperature with no grade', () => {
  const SAVED_FEVER = {
    isPartial: true,
    items: [
      {
        symptomId: 'fever',
        grade: 1,
        isGradeDerived: true,
        answers: [{ number: 38.6, unit: 'C' }],
      },
    ],
  };
  const typeTemperature = (text: string) =>
    fireEvent.changeText(screen.getByLabelText('What was your highest temperature?'), text);
  const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

  async function renderFever(now?: Date) {
    const listSaves = await renderForm({}, now);
    await pressControl('checkbox', 'Fever or chills');
    await pressControl('button', /^Continue with/);
    await pressControl('radio', '°C');
    typeTemperature('38.6');
    return listSaves;
  }

  it('is saved with its CTCAE grade when she confirms the page', async () => {
    const listSaves = await renderFever();

    await pressControl('button', 'Tell my care team');

    expect(await screen.findByText('Contact your care team now')).toBeOnTheScreen();
    await waitFor(() => expect(listSaves()).toMatchObject([SAVED_FEVER]));
  });

  it('still needs her own grade before the form goes on', async () => {
    await renderFever();
    await pressControl('button', 'Tell my care team');

    await pressControl('button', 'Close');
    await advanceTime(1_000);

    expect(screen.getByText('Choose how bad it was.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Mild,/ })).not.toBeChecked();
  });

  it('is saved once when the app leaves the foreground', async () => {
    const addListener = jest.mocked(AppState).addEventListener.mockClear();
    const listSaves = await renderFever();

    for (const state of ['inactive', 'background'] as const) {
      act(() => addListener.mock.calls.forEach(([, listener]) => listener(state)));
    }
    await advanceTime(1_000);

    expect(listSaves()).toMatchObject([SAVED_FEVER]);
  });

  it('is saved when she leaves the form', async () => {
    const listSaves = await renderFever();

    act(() => router.replace('/mission'));
    await advanceTime(1_000);

    expect(listSaves()).toMatchObject([SAVED_FEVER]);
  });

  it('is saved after 30 seconds with no change', async () => {
    const listSaves = await renderFever();

    await advanceTime(31_000);

    expect(listSaves()).toMatchObject([SAVED_FEVER]);
  });

  it('is saved before midnight if she types it in the last 30 seconds', async () => {
    const listSaves = await renderFever(new Date(2027, 0, 12, 23, 59, 40));

    await advanceTime(18_000);

    expect(listSaves()).toMatchObject([{ ...SAVED_FEVER, date: '2027-01-12' }]);
  });

  it('is saved again when she moves it to the next day', async () => {
    const listSaves = await renderFever(new Date(2027, 0, 12, 23, 59));
    await advanceTime(31_000);
    await advanceTime(31_000);

    await pressControl('button', 'Use it for today');
    await advanceTime(31_000);

    expect(listSaves()).toMatchObject([{ date: '2027-01-12' }, { date: '2027-01-13' }]);
  });

  it('is not saved if she corrects it to a normal one in time', async () => {
    const listSaves = await renderFever();
    await advanceTime(20_000);

    typeTemperature('36.8');
    await advanceTime(60_000);

    expect(listSaves()).toEqual([]);
  });
});

it('saves an alerting answer that a site asks before any grade', async () => {
  const symptoms = CATALOGUE.symptoms.map((symptom) => ({
    ...symptom,
    questions: symptom.questions.map((question) => ({ ...question, fromGrade: 0 })),
  }));
  const listSaves = await renderForm({ 'GET /catalogue': { ...CATALOGUE, symptoms } });
  await pressControl('checkbox', 'Low mood');
  await pressControl('button', /^Continue with/);
  await pressControl('radio', 'Yes, I have had thoughts');

  await pressControl('button', 'Tell my care team');

  await waitFor(() =>
    expect(listSaves()).toMatchObject([{ items: [{ grade: 0, isGradeDerived: true }] }]),
  );
});

it('does not offer a derived grade as her choice when she edits', async () => {
  const fever = { ...buildItem('fever', 1), isGradeDerived: true };
  await renderForm({ 'GET /entries': [buildEntry('2027-01-12', [fever])] });

  await pressControl('button', 'Continue with 1 symptom');

  expect(await screen.findByRole('radio', { name: /^Mild,/ })).not.toBeChecked();
});

it('keeps the advice to call when midnight closes the urgent sheet', async () => {
  await renderForm({}, new Date(2027, 0, 12, 23, 59));
  await openSymptom('Fever or chills', /^Mild,/);
  await pressControl('button', 'Tell my care team');

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(await screen.findByRole('button', { name: /record needs a call/ })).toBeOnTheScreen();
});

it('asks before "No symptoms today" erases unsaved answers', async () => {
  await renderForm();
  await openSymptom('Fever or chills', /^Mild,/);
  await pressControl('button', 'Back');

  await pressControl('button', 'No symptoms today');

  expect(await screen.findByText('Was it entered by mistake?')).toBeOnTheScreen();
});

it('keeps the urgent sheet open after a tap outside it', async () => {
  await renderForm();
  await openSymptom('Fever or chills', /^Mild,/);
  await pressControl('button', 'Tell my care team');

  fireEvent(await screen.findByText('Contact your care team now'), 'backdropPress');
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(screen.getByText('Contact your care team now')).toBeOnTheScreen();
});

it('dials the crisis line after a thought of self-harm', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderForm();
  await openSymptom('Low mood', /^Mild,/);
  await pressControl('radio', 'Yes, I have had thoughts');
  await pressControl('button', 'Tell my care team');

  await pressControl('button', 'Crisis line: 116 123');

  expect(openUrl).toHaveBeenCalledWith('tel:116123');
});

it('keeps a saved grade unless lowering it is confirmed as a mistake', async () => {
  await renderForm({ 'GET /entries': [buildEntry('2027-01-12', [buildItem('hair_loss', 2)])] });
  await pressControl('button', 'Continue with 1 symptom');

  await pressControl('radio', /^Mild,/);
  await pressControl('button', 'No, keep it');
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(screen.getByRole('radio', { name: /^Moderate,/ })).toBeChecked();
});

it('asks before removing a saved symptom', async () => {
  await renderForm({ 'GET /entries': [buildEntry('2027-01-12', [buildItem('hair_loss', 2)])] });
  await screen.findByRole('checkbox', { name: 'Hair loss', checked: true });

  await pressControl('checkbox', 'Hair loss');

  expect(await screen.findByText('Was it entered by mistake?')).toBeOnTheScreen();
});

it('saves a draft under the new date only after she confirms it at midnight', async () => {
  const listSaves = await renderForm({}, new Date(2027, 0, 12, 23, 59));
  await openSymptom('Hair loss', /^Mild,/);

  await act(() => jest.advanceTimersByTimeAsync(61_000));
  await pressControl('button', 'Use it for today');
  await pressControl('button', 'Continue with 1 symptom');
  await pressControl('button', 'Next: your mood');
  await pressControl('radio', 'Good');
  await pressControl('button', "Save today's record");

  await waitFor(() =>
    expect(listSaves()).toMatchObject([
      { date: '2027-01-13', items: [{ symptomId: 'hair_loss', grade: 1 }] },
    ]),
  );
});

describe('with full storage', () => {
  const storeItem = jest.mocked(AsyncStorage.setItem);
  const workingImplementation = storeItem.getMockImplementation();
  const fillStorage = () => {
    jest.spyOn(console, 'warn').mockImplementation();
    storeItem.mockRejectedValue(new Error('database or disk is full'));
  };
  afterEach(() => storeItem.mockImplementation(workingImplementation));

  it('says that the record was not saved', async () => {
    await renderForm();
    await pressControl('button', 'No symptoms today');
    fillStorage();

    await pressControl('radio', 'Good');
    await pressControl('button', "Save today's record");

    expect(await screen.findByText(/This was not saved/)).toBeOnTheScreen();
  });

  it('still shows the urgent sheet, and says that the team does not have the record', async () => {
    await renderForm();
    await openSymptom('Fever or chills', /^Mild,/);
    fillStorage();

    await pressControl('button', 'Tell my care team');

    expect(await screen.findByText(/Your team does not have this record/)).toBeOnTheScreen();
  });
});
