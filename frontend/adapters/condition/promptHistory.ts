import AsyncStorage from '@react-native-async-storage/async-storage';

/** For these permissions, the system cannot tell "refused" from "not asked" without a prompt. */
type Prompt = 'bluetooth' | 'steps';

export async function hasPrompted(prompt: Prompt): Promise<boolean> {
  return (await AsyncStorage.getItem(`prompted/${prompt}`)) !== null;
}

/** Never rejects: a full disk must not block the feature that was just allowed. */
export function recordPrompt(prompt: Prompt): Promise<void> {
  return AsyncStorage.setItem(`prompted/${prompt}`, 'true').catch(console.warn);
}
