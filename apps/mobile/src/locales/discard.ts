import { defineStrings } from './stringTable';

export const discardStrings = defineStrings({
  zh: {
    title: '不保存就离开吗？',
    message: '刚才输入的内容还没有保存。',
    discard: '不保存',
    keepEditing: '继续编辑',
  },
  en: {
    title: 'Leave without saving?',
    message: 'What you entered has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
});
