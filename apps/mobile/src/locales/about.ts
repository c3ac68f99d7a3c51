import { defineStrings } from './stringTable';

export const aboutStrings = defineStrings({
  zh: {
    version: (version: string) => `版本 ${version}`,
    privacyTitle: '数据只保存在这台设备上',
    privacyMessage: '不用注册，没有广告，也不收集使用记录。换手机前，请先在设置里备份。',
    onlineDefinitions: '查看在线释义时，只会把所查的那个字发给释义服务。',
    groups: {
      glyphs: {
        title: '字形与笔顺',
        footer:
          '墨格调整了部分笔顺，修正了个别笔画，并用已有的笔画拼出了更多的字。详见文鼎公众授权书前的修改说明。',
      },
      dictionary: { title: '读音与释义', footer: '中文释义由人工智能模型编写，未经教师审校，请以字典为准。' },
      lists: { title: '字表', footer: '字表来自公开的整理稿，未与官方原件核对，请以课本为准。' },
      app: { title: '字体、图标与字帖', footer: '点带箭头的条目，可以阅读许可证全文。' },
    },
    uses: {
      outlines: '楷体字形，来自文鼎科技的字体',
      strokeOrder: '规范笔顺',
      strokeNames: '笔画名称、字典部首',
      components: '部件拆分',
      radicals: '汉字部首表（GF 0011-2009）',
      layoutGuide: '拼合字形时参考的间架结构',
      englishMeanings: '英文释义、词语',
      readings: '读音、词语',
      rareReadings: '生僻字读音',
      frequency: '字频、词频',
      textbooks: '统编版《语文》（人民教育出版社）的字词表',
      standardLists: '语文课程标准字表、通用规范汉字表、独体字表',
      hsk: 'HSK 字词表',
      pinyinFont: '拼音字体',
      icons: '图标',
      pdf: '生成 PDF 字帖',
    },
    licenses: {
      arphic: '文鼎公众授权书',
      government: '国家公布的字表',
      ungranted: '版权归出版社所有',
    },
  },
  en: {
    version: (version) => `Version ${version}`,
    privacyTitle: 'All your data stays on this device',
    privacyMessage:
      'There is no account, advertising or tracking. Before you change phones, make a backup in Settings.',
    onlineDefinitions: 'An online definition sends only the character that you look up.',
    groups: {
      glyphs: {
        title: 'Characters and stroke order',
        footer:
          'Inkgrid reordered and repaired some strokes, and composed further characters from existing strokes. The notice above the Arphic Public License lists the changes.',
      },
      dictionary: {
        title: 'Readings and meanings',
        footer: 'The Chinese meanings were written by an AI model, and no teacher has reviewed them.',
      },
      lists: {
        title: 'Character lists',
        footer:
          'These are public transcriptions, not compared with the official documents. If your book differs, follow the book.',
      },
      app: {
        title: 'Font, icons and sheets',
        footer: 'Tap a row with an arrow to read its licence in full.',
      },
    },
    uses: {
      outlines: 'Kai glyphs, from fonts by Arphic Technology',
      strokeOrder: 'Standard stroke order',
      strokeNames: 'Stroke names and dictionary radicals',
      components: 'Components',
      radicals: 'The table of radicals (GF 0011-2009)',
      layoutGuide: 'Layout guide for composed characters',
      englishMeanings: 'English meanings and words',
      readings: 'Readings and words',
      rareReadings: 'Readings of rare characters',
      frequency: 'Character and word frequency',
      textbooks: 'Lists of the national Chinese textbooks (People’s Education Press)',
      standardLists: 'The curriculum’s lists and standard character tables',
      hsk: 'HSK lists',
      pinyinFont: 'Pinyin font',
      icons: 'Icons',
      pdf: 'PDF sheets',
    },
    licenses: {
      arphic: 'Arphic Public License',
      government: 'Government tables',
      ungranted: 'Rights remain with the publisher',
    },
  },
});
