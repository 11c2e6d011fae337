import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * For a screen with several steps: while `hasPreviousStep`, going back calls `showPreviousStep`
 * instead of closing the screen. This covers Android's back button and iOS's swipe.
 */
export function useStepBack(hasPreviousStep: boolean, showPreviousStep: () => void) {
  const navigation = useNavigation();
  usePreventRemove(hasPreviousStep, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') showPreviousStep();
    else navigation.dispatch(action);
  });
}
