import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechSynthesizer } from './appServices';

const MAINLAND_MANDARIN = /^(zh|cmn)([-_]Hans)?([-_]CN)?$/i;
const SPEECH_RATE = 0.8;

export const expoSpeechSynthesizer: SpeechSynthesizer = {
  async hasChineseVoice() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.some((voice) => MAINLAND_MANDARIN.test(voice.language));
  },
  speak(text) {
    // Android passes `language` to Locale(String), which takes no region; iOS needs the region.
    const language = Platform.select({ android: 'zh', default: 'zh-CN' });
    void Speech.stop();
    Speech.speak(text, { language, rate: SPEECH_RATE });
  },
  stop() {
    void Speech.stop();
  },
};
