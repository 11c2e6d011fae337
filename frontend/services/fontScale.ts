import AsyncStorage from '@react-native-async-storage/async-storage';
import { Dimensions } from 'react-native';
import * as v from 'valibot';
import { parseStored } from '../utils/json';
import { Store } from '../utils/store';

const STORAGE_KEY = 'textSize';

export const TEXT_SIZES = ['standard', 'large', 'larger', 'largest'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

const MULTIPLIERS: Record<TextSize, number> = { standard: 1, large: 1.2, larger: 1.5, largest: 2 };
/** The text size raises the font scale no higher than this. The system's own scale may exceed it. */
const MAX_FONT_SCALE = 2;

export interface FontScaleState {
  /** The choice in Settings. */
  textSize: TextSize;
  /** The phone's own setting, which React Native applies to all text. */
  systemScale: number;
  /** `systemScale` and `textSize` combined. */
  fontScale: number;
}

function buildState(textSize: TextSize): FontScaleState {
  const systemScale = Dimensions.get('window').fontScale;
  const cappedScale = Math.min(systemScale * MULTIPLIERS[textSize], MAX_FONT_SCALE);
  return { textSize, systemScale, fontScale: Math.max(systemScale, cappedScale) };
}

/** The text size belongs to the phone, not to an account, so it also applies when signed out. */
export class FontScaleStore extends Store<FontScaleState> {
  constructor() {
    super(buildState('standard'));
    Dimensions.addEventListener('change', ({ window }) => {
      const { textSize, systemScale } = this.getState();
      if (window.fontScale !== systemScale) this.setState(buildState(textSize));
    });
  }

  async load() {
    const textSize = parseStored(await AsyncStorage.getItem(STORAGE_KEY), v.picklist(TEXT_SIZES));
    if (textSize) this.setState(buildState(textSize));
  }

  /** Applies `textSize` at once, and rejects if it could not be written to disk. */
  setTextSize(textSize: TextSize) {
    this.setState(buildState(textSize));
    return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(textSize));
  }
}

export const fontScaleStore = new FontScaleStore();
