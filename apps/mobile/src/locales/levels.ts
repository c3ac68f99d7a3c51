import type { LevelId } from '@inkgrid/core';
import { defineStrings } from './stringTable';

function getHskName(levelId: LevelId, syllabus2025Suffix: string): string {
  return `HSK ${levelId.slice(-1)}${levelId.startsWith('hsk2025') ? syllabus2025Suffix : ''}`;
}

export const levelStrings = defineStrings({
  zh: {
    title: '分级字表',
    groupLabel: '字表',
    groups: { pre: '学前', primary: '小学', hsk: 'HSK', hsk2025: 'HSK 2025' },
    descriptions: {
      pre: '语文课程标准的 300 个基本字。',
      primary: '语文课程标准的 2500 个常用字，按课本顺序排列。',
      hsk: 'HSK 2.0 这一级新出现的字，常用字在前。',
      hsk2025: '2025 年 HSK 大纲这一级新出现的字，常用字在前。',
    },
    levelLabel: '级别',
    levelName: (levelId: LevelId): string => {
      if (levelId === 'pre') return '学前';
      return levelId === 'primary' ? '小学' : getHskName(levelId, '（2025）');
    },
    showOnHome: '放到首页',
    isOnHome: '已在首页',
  },
  en: {
    title: 'Level Lists',
    groupLabel: 'List',
    groups: { pre: 'Preschool', primary: 'Primary', hsk: 'HSK', hsk2025: 'HSK 2025' },
    descriptions: {
      pre: 'The 300 basic characters of the national curriculum.',
      primary: 'The curriculum’s 2,500 common characters, in textbook order.',
      hsk: 'The characters new at this level of HSK 2.0, commonest first.',
      hsk2025: 'The characters new at this level of the 2025 syllabus, commonest first.',
    },
    levelLabel: 'Level',
    levelName: (levelId) => {
      if (levelId === 'pre') return 'Preschool';
      return levelId === 'primary' ? 'Primary' : getHskName(levelId, ' (2025)');
    },
    showOnHome: 'Show on Home',
    isOnHome: 'Shown on Home',
  },
});
