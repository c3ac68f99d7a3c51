import { defineStrings, formatCount } from './stringTable';

export const favoriteStrings = defineStrings({
  zh: {
    title: '收藏',
    emptyTitle: '还没有收藏的字',
    emptyMessage: '在任何一个字的页面点右上角的星星就能收藏。听写没过关的字也会自动来到这里。',
    findCharacter: '去查字',
    review: (count: number) => `复习 ${count} 个字`,
    nothingDue: '今天复习完了',
    summary: (count: number) => `${count} 个字 · 最近写错的在前 · 左滑可移除`,
    errors: (count: number, date: string) => `写错 ${count} 次 · ${date}`,
    added: (date: string) => `${date}收藏`,
    due: '该复习了',
    dueIn: (dayCount: number) => (dayCount === 1 ? '明天复习' : `${dayCount} 天后复习`),
    remove: '移除',
    removeLabel: (code: string) => `移除“${code}”`,
    removed: (code: string) => `已移除“${code}”`,
    undo: '撤销',
  },
  en: {
    title: 'Favourites',
    emptyTitle: 'No favourites yet',
    emptyMessage:
      'Tap the star on any character to keep it here. Characters that you fail in dictation come here too.',
    findCharacter: 'Find a character',
    review: (count) => `Review ${count}`,
    nothingDue: 'None due',
    summary: (count) => `${formatCount(count, 'character')} · latest error first · swipe to remove`,
    errors: (count, date) => `${formatCount(count, 'error')} · ${date}`,
    added: (date) => `Added · ${date}`,
    due: 'Due',
    dueIn: (dayCount) => `In ${formatCount(dayCount, 'day')}`,
    remove: 'Remove',
    removeLabel: (code) => `Remove ${code}`,
    removed: (code) => `Removed ${code}`,
    undo: 'Undo',
  },
});
