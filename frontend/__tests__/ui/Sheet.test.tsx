import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, Sheet } from '../../components/ui';
import { renderScreen } from '../support/renderScreen';

const onPlanHidden = jest.fn();

function TwoSheets() {
  const [isPlanVisible, setIsPlanVisible] = useState(true);
  const [isUrgentVisible, setIsUrgentVisible] = useState(false);
  const closePlan = () => setIsPlanVisible(false);
  const closeUrgent = () => setIsUrgentVisible(false);
  return (
    <>
      <Sheet isVisible={isPlanVisible} title="Plan" onClose={closePlan} onHidden={onPlanHidden}>
        <Button label="Open urgent" onPress={() => setIsUrgentVisible(true)} />
      </Sheet>
      <Sheet isVisible={isUrgentVisible} isUrgent title="Urgent" onClose={closeUrgent}>
        <Button label="Close urgent" onPress={closeUrgent} />
        <Button label="Close plan" onPress={closePlan} />
      </Sheet>
    </>
  );
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  for (let step = 0; step < 10; step++) await act(() => jest.advanceTimersByTimeAsync(100));
}

const listTitles = () =>
  ['Plan', 'Urgent'].filter((title) => screen.queryByText(title, { includeHiddenElements: true }));

beforeEach(async () => {
  onPlanHidden.mockClear();
  await renderScreen(TwoSheets);
  await pressButton('Open urgent');
});

it('replaces the open sheet with an urgent one', () => {
  expect(listTitles()).toEqual(['Urgent']);
});

it('restores the displaced sheet when the urgent one closes', async () => {
  await pressButton('Close urgent');

  expect(listTitles()).toEqual(['Plan']);
});

it('calls onHidden when a displaced sheet is closed, and not before', async () => {
  expect(onPlanHidden).not.toHaveBeenCalled();

  await pressButton('Close plan');

  expect(onPlanHidden).toHaveBeenCalledTimes(1);
});
