/** The file is required directly, because the package's index would bundle all four faces. */
// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves assets through require.
export const PINYIN_FONT_MODULE: number = require('@expo-google-fonts/andika/Andika_400Regular.ttf');
