import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { ManualReadingScreen } from '../../components/condition/ManualReadingScreen';
import { advanceTime, failNextWrite, pressButton, renderCondition } from './renderCondition';

async function fillForm(systolic: string, diastolic: string, pulse = '') {
  await pressButton('Enter a reading by hand');
  typeValues(systolic, diastolic, pulse);
}

function typeValues(systolic: string, diastolic: string, pulse = '') {
  fireEvent.changeText(screen.getByLabelText('Top number'), systolic);
  fireEvent.changeText(screen.getByLabelText('Bottom number'), diastolic);
  fireEvent.changeText(screen.getByLabelText('Pulse'), pulse);
}

it('names the field that is out of range', async () => {
  await renderCondition();
  await fillForm('120', '80', '7');

  await pressButton('Save reading');

  expect(screen.getByText(/The pulse must be from 30 to 220/)).toBeOnTheScreen();
});

it('shows a reading saved offline as waiting to sync', async () => {
  const { api } = await renderCondition();
  delete api.routes['POST /readings'];
  await fillForm('120', '80', '70');

  await pressButton('Save reading');

  expect(screen.getByText('120/80')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

it('queues an urgent reading as alerting', async () => {
  const { api } = await renderCondition();
  delete api.routes['POST /readings'];
  await fillForm('120', '80', '120');

  await pressButton('Save reading');

  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/queue/'));
  expect(await AsyncStorage.multiGet(keys)).toEqual([
    [keys[0], expect.stringContaining('"isAlerting":true')],
  ]);
});

it('gives urgent advice even if the disk is full', async () => {
  await renderCondition(ManualReadingScreen);
  typeValues('190', '100');
  failNextWrite();

  await pressButton('Save reading');

  expect(screen.getByText(/190\/100, which is high/)).toBeOnTheScreen();
  expect(screen.getByText(/Your team does not have this record/)).toBeOnTheScreen();
});

it('says that 261/120 was not saved, and to call and then measure again', async () => {
  await renderCondition(ManualReadingScreen);
  typeValues('261', '120');

  await pressButton('Save reading');

  expect(screen.getByText(/261\/120\. It was not saved.*then measure again/)).toBeOnTheScreen();
  expect(screen.getByText(/Your team does not have this record/)).toBeOnTheScreen();
});

it('keeps saying that the team was not told of 261/120 after the advice closes', async () => {
  await renderCondition(ManualReadingScreen);
  typeValues('261', '120');
  await pressButton('Save reading');

  await pressButton('Close');

  expect(screen.getByText(/Your team has not been told/)).toBeOnTheScreen();
});

it('shows after a restart the advice that was not closed', async () => {
  const values = { systolic: 190, diastolic: 100, pulse: null };
  await AsyncStorage.setItem('account/account-1/values/urgentReading', JSON.stringify({ values }));

  await renderCondition();
  await advanceTime(50);

  expect(screen.getByText('Contact your care team now')).toBeOnTheScreen();
});

it('asks before discarding typed numbers', async () => {
  await renderCondition();
  await fillForm('120', '');

  await pressButton('Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  await pressButton('Leave without saving');

  expect(screen.queryByLabelText('Top number')).toBeNull();
});
