import { defineStrings } from './stringTable';

export const definitionStrings = defineStrings({
  zh: {
    title: '更多释义',
    offline: '未联网，显示内置释义',
    loading: '正在查找更多释义…',
    failed: '暂时查不到更多释义，显示内置释义',
  },
  en: {
    title: 'More meanings',
    offline: 'Offline – showing built-in meaning',
    loading: 'Looking for more meanings…',
    failed: 'More meanings are unavailable – showing built-in meaning',
  },
});
