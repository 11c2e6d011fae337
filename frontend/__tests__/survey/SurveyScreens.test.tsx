import type { Schema } from '@calendula/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SurveyScreen } from '../../components/survey/SurveyScreen';
import { SurveysScreen } from '../../components/survey/SurveysScreen';
import { SurveyTile } from '../../components/survey/SurveyTile';
import { echoId, type FakeRequest } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';

const QUESTION_SET: Schema<'SurveyQuestionSet'> = {
  version: 1,
  title: 'How life is going',
  introduction: '',
  attribution: '',
  isValidated: false,
  questions: [
    { id: 'rested', text: 'Rested?', domain: 'physical', labels: ['No', 'Yes'], isReversed: false },
    { id: 'calm', text: 'Calm?', domain: 'emotional', labels: ['No', 'Yes'], isReversed: false },
  ],
};

const SURVEY: Schema<'Survey'> = {
  cycleId: 'cycle-2',
  cycleNumber: 2,
  dueDate: '2027-01-08',
  lastDate: '2027-01-14',
  status: 'due',
  answers: [],
};

function renderSurvey(
  surveys: Schema<'Survey'>[],
  options: { initialUrl?: string; now?: Date } = {},
) {
  return renderScreen(SurveyTile, {
    api: { 'GET /surveys': { surveys, questionSets: [QUESTION_SET] } },
    routes: { 'survey/index': SurveysScreen, 'survey/[cycleId]': SurveyScreen },
    ...options,
  });
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(10));
}

async function openForm(survey = SURVEY) {
  const rendered = await renderSurvey([survey]);
  await pressControl('button', /^Survey due/);
  await pressControl('button', /Start|Carry on/);
  return rendered;
}

async function answerFirstQuestionOnly() {
  await pressControl('radio', 'Yes');
  await pressControl('button', 'Next');
  await pressControl('button', 'Skip');
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

describe('the tile', () => {
  const draft = { questionSetVersion: 1, answers: [{ questionId: 'rested', value: 1 }] };

  it.each<[string, Schema<'Survey'>[]]>([
    ['Survey, None planned yet', []],
    ['Survey due, Open until Thursday', [SURVEY]],
    ['Survey due, Last day today', [{ ...SURVEY, dueDate: '2027-01-06', lastDate: '2027-01-12' }]],
    ['Survey due, 1 of 2 answered', [{ ...SURVEY, ...draft, status: 'draft' }]],
    ['Survey, Done for cycle 2', [{ ...SURVEY, ...draft, status: 'submitted' }]],
  ])('reads "%s"', async (name, surveys) => {
    await renderSurvey(surveys);

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it("opens a cached survey on the phone's day 1", async () => {
    await renderSurvey([{ ...SURVEY, status: 'scheduled' }], {
      now: new Date(2027, 0, 7, 23, 59, 30),
    });
    await screen.findByRole('button', { name: /^Survey, Opens/ });

    await act(() => jest.advanceTimersByTimeAsync(31_000));

    expect(screen.getByRole('button', { name: /^Survey due/ })).toBeOnTheScreen();
  });
});

it('closes an open form at the end of day 7', async () => {
  await renderSurvey([SURVEY], {
    initialUrl: '/survey/cycle-2',
    now: new Date(2027, 0, 14, 23, 59, 30),
  });
  await screen.findByText('Rested?');

  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(screen.getByText('This survey has closed')).toBeOnTheScreen();
});

it('submits the answers without the skipped question', async () => {
  const { api } = await openForm();
  api.routes['POST /surveys'] = (request: FakeRequest) => {
    api.routes['GET /surveys'] = {
      surveys: [{ ...SURVEY, status: 'submitted' }],
      questionSets: [QUESTION_SET],
    };
    return echoId(request);
  };
  await answerFirstQuestionOnly();

  await pressControl('button', 'Send my answers');

  await screen.findByText('Thank you');
  expect(api.listBodies('POST /surveys')).toMatchObject([
    {
      cycleId: 'cycle-2',
      questionSetVersion: 1,
      isSubmitted: true,
      answers: [{ questionId: 'rested', value: 1 }],
    },
  ]);
});

it('does not say that an offline submission was sent', async () => {
  await openForm();
  await answerFirstQuestionOnly();

  await pressControl('button', 'Send my answers');

  expect(await screen.findByText('Waiting to sync.')).toBeOnTheScreen();
  expect(screen.queryByText(/have been sent/)).toBeNull();
});

it('does not submit on the second tap of a double tap', async () => {
  await openForm();
  await pressControl('radio', 'Yes');
  await pressControl('button', 'Next');

  await pressControl('button', 'Skip');
  await pressControl('button', 'Send my answers');

  expect(screen.getByText('Check your answers')).toBeOnTheScreen();
});

it('cannot be submitted with no answer', async () => {
  await openForm();

  await pressControl('button', 'Skip');
  await pressControl('button', 'Skip');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('button', { name: 'Send my answers' })).toBeDisabled();
});

it('sends a draft when she leaves the form', async () => {
  const { api } = await openForm();
  api.routes['POST /surveys'] = echoId;
  await pressControl('radio', 'No');

  await pressControl('button', 'Save and finish later');

  await waitFor(() =>
    expect(api.listBodies('POST /surveys')).toMatchObject([
      { isSubmitted: false, answers: [{ questionId: 'rested', value: 0 }] },
    ]),
  );
});

it("carries on from another phone's draft", async () => {
  await openForm({
    ...SURVEY,
    status: 'draft',
    questionSetVersion: 1,
    answers: [{ questionId: 'rested', value: 1 }],
  });

  expect(await screen.findByText('Question 2 of 2')).toBeOnTheScreen();
});

it('returns to the review after an answer is changed', async () => {
  await openForm();
  await answerFirstQuestionOnly();

  await pressControl('button', 'Rested? Yes');
  await pressControl('radio', 'No');
  await pressControl('button', 'Next');

  expect(screen.getByRole('button', { name: 'Rested? No' })).toBeOnTheScreen();
});

it('keeps the form open and says so when the submission cannot be stored', async () => {
  await openForm();
  await answerFirstQuestionOnly();
  jest.mocked(AsyncStorage).setItem.mockRejectedValueOnce(new Error('No space left on device'));

  await pressControl('button', 'Send my answers');

  expect(await screen.findByText(/This was not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send my answers' })).toBeEnabled();
});
