import { defineStrings } from './stringTable';

export const recoveryStrings = defineStrings({
  zh: {
    crashTitle: '这一页出了问题',
    crashMessage: '存好的记录都还在，回首页就能继续。',
    backToHome: '回到首页',
    parts: {
      profiles: '学习者资料',
      settings: '设置',
      history: '练习记录',
      favorites: '收藏',
      tests: '测验',
      wordLists: '词单',
      sheets: '字帖',
      definitions: '在线释义',
    },
    unreadableTitle: '有些内容没有读出来',
    unreadableMessage: (parts: string[]) =>
      `暂时读不出${parts.join('、')}。内容没有被删除，新写的也会照常保存。`,
    failedWriteTitle: '刚才的内容还没存上',
    failedWriteMessage: '手机可能没有空间了。请先别退出墨格，清理一些空间后再重试。',
    unavailableMessage: '手机的存储暂时没有响应，新写的内容还没存上。请先别退出墨格，稍后重试。',
    quarantine: '放弃损坏的内容',
    quarantineTitle: '放弃损坏的内容？',
    quarantineMessage: (parts: string[]) =>
      `${parts.join('、')}中损坏的部分不会再恢复，墨格也不再提醒。其余内容不受影响。`,
    quarantineConfirm: '放弃',
    retryFailed: '还是不行。',
    later: '稍后再说',
    profilesTitle: '学习者资料没有读出来',
    profilesMessage: '这台手机上存有墨格的资料，只是暂时读不出来。它们没有被改动或删除。',
    restore: '从备份恢复',
    createProfile: '先建一位新的学习者',
  },
  en: {
    crashTitle: 'Something went wrong',
    crashMessage: 'Your saved practice is safe. Go back to Home to carry on.',
    backToHome: 'Back to Home',
    parts: {
      profiles: 'profiles',
      settings: 'settings',
      history: 'practice history',
      favorites: 'favourites',
      tests: 'tests',
      wordLists: 'word lists',
      sheets: 'sheets',
      definitions: 'online definitions',
    },
    unreadableTitle: 'Some data could not be read',
    unreadableMessage: (parts) =>
      `Missing for now: ${parts.join(', ')}. Nothing has been deleted, and new work is still saved.`,
    failedWriteTitle: 'Your latest work is not saved',
    failedWriteMessage: 'The phone may be full. Keep Inkgrid running, free some space, then retry.',
    unavailableMessage:
      "The phone's storage is not responding, so new work is not saved yet. Keep Inkgrid running, then retry.",
    quarantine: 'Give up damaged data',
    quarantineTitle: 'Give up the damaged data?',
    quarantineMessage: (parts) =>
      `The damaged part of your ${parts.join(', ')} will not come back, and Inkgrid will stop reporting it. Everything else stays.`,
    quarantineConfirm: 'Give up',
    retryFailed: 'That did not work.',
    later: 'Later',
    profilesTitle: 'Your profiles could not be read',
    profilesMessage: 'This phone holds Inkgrid data that cannot be read just now. Nothing has been deleted.',
    restore: 'Restore a backup',
    createProfile: 'Use a new profile for now',
  },
});
