import { defineStrings, formatCount } from './stringTable';

export const homeStrings = defineStrings({
  zh: {
    greetings: {
      morning: (name: string) => `${name}，早上好`,
      afternoon: (name: string) => `${name}，下午好`,
      evening: (name: string) => `${name}，晚上好`,
    },
    todayCount: (count: number) => `今天已写 ${count} 次`,
    search: '输入汉字或拼音',
    shortcuts: { LevelLists: '分级字表', TestSetup: '测验', SheetBuilder: '字帖', Settings: '设置' },
  },
  en: {
    greetings: {
      morning: (name) => `Morning, ${name}`,
      afternoon: (name) => `Afternoon, ${name}`,
      evening: (name) => `Evening, ${name}`,
    },
    todayCount: (count) => `${formatCount(count, 'attempt')} today`,
    search: 'Search characters or pinyin',
    shortcuts: { LevelLists: 'Levels', TestSetup: 'Tests', SheetBuilder: 'Sheets', Settings: 'Settings' },
  },
});
