import type { Lesson, ListType, VolumeId } from '@inkgrid/core';
import { defineStrings } from './stringTable';

type LessonNumber = Pick<Lesson, 'section' | 'label'>;

const ZH_NUMERALS = '一二三四五六七八九';
const ZH_LIST_TYPES: Record<ListType, string> = { writing: '写字', recognition: '识字', words: '词语' };
const EN_LIST_TYPES: Record<ListType, string> = {
  writing: 'Writing',
  recognition: 'Recognition',
  words: 'Words',
};
/** The sections that number their lessons apart from the reading lessons. */
const EN_SECTIONS: Partial<Record<string, string>> = { 识字: 'Literacy', 汉语拼音: 'Pinyin' };

/** An edition reads `统编版（根据2022年版课程标准修订），2026年秋` or `统编版（修订前），2026年春`. */
function translateEdition(edition: string): string {
  const printing = /(\d{4})年([春秋])$/.exec(edition);
  if (!printing) return `Edition: ${edition}`;
  const revision = edition.includes('修订前') ? 'before its revision' : 'revised';
  return `National edition, ${revision}, ${printing[2] === '春' ? 'spring' : 'autumn'} ${printing[1]}`;
}

export const textbookStrings = defineStrings({
  zh: {
    title: '课本',
    systemLabel: '学制',
    systems: { '6-3': '六三制', '5-4': '五四制' },
    gradeLabel: '年级',
    grade: (grade: number) => `${ZH_NUMERALS[grade - 1]}年级`,
    shortGrade: (grade: number) => ZH_NUMERALS[grade - 1],
    termLabel: '册',
    terms: { 1: '上册', 2: '下册' },
    volumeName: ({ grade, term }: VolumeId) => `${ZH_NUMERALS[grade - 1]}年级${term === 1 ? '上' : '下'}册`,
    lessonNumber: ({ section, label }: LessonNumber): string | null =>
      label && (section in EN_SECTIONS ? `${section} ${label}` : `第 ${label} 课`),
    unit: (unit: number) => `第${ZH_NUMERALS[unit - 1]}单元`,
    edition: (edition: string) => `版本：${edition}`,
    inferredVolume: '五四制暂用六三制同册的字表。',
    current: '正在学',
    noCharacters: '没有生字',
    listTypeLabel: '字表',
    listTypes: ZH_LIST_TYPES,
    missingList: (listType: ListType) => `课本里这一课没有${ZH_LIST_TYPES[listType]}表`,
    showList: (listType: ListType) => `看${ZH_LIST_TYPES[listType]}表`,
    noLists: '这一课没有生字',
    chooseAnother: '选别的课',
    setCurrent: '设为正在学的课',
    isCurrent: '首页显示这一课',
    pickerTitle: '选一课',
  },
  en: {
    title: 'Textbook',
    systemLabel: 'School system',
    systems: { '6-3': '6-3', '5-4': '5-4' },
    gradeLabel: 'Grade',
    grade: (grade) => `Grade ${grade}`,
    shortGrade: (grade) => String(grade),
    termLabel: 'Term',
    terms: { 1: 'Term 1', 2: 'Term 2' },
    volumeName: ({ grade, term }) => `Grade ${grade}, term ${term}`,
    lessonNumber: ({ section, label }) => label && `${EN_SECTIONS[section] ?? 'Lesson'} ${label}`,
    unit: (unit) => `Unit ${unit}`,
    edition: translateEdition,
    inferredVolume: 'The 5-4 books use the 6-3 lists here.',
    current: 'Current',
    noCharacters: 'No new characters',
    listTypeLabel: 'List',
    listTypes: EN_LIST_TYPES,
    missingList: (listType) =>
      `The book has no ${listType === 'words' ? 'word' : listType} list for this lesson`,
    showList: (listType) => `Show ${EN_LIST_TYPES[listType].toLowerCase()}`,
    noLists: 'This lesson has no new characters',
    chooseAnother: 'Choose another lesson',
    setCurrent: 'Make this the current lesson',
    isCurrent: 'Home shows this lesson',
    pickerTitle: 'Choose a lesson',
  },
});
