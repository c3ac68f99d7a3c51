/** The file is required directly, because the package's index would bundle all four faces. */
export const PINYIN_FONT_MODULE: number = require('@expo-google-fonts/andika/Andika_400Regular.ttf');
