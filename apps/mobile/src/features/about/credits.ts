import type { LicenseId } from '@inkgrid/core';
import type { aboutStrings } from '../../locales/about';

type AboutStrings = (typeof aboutStrings)['zh'];

export interface Credit {
  name: string;
  usage: string;
  license: string;
  /** Set when the app ships the licence's text. */
  licenseId?: LicenseId;
}

export interface CreditGroup {
  title: string;
  footer: string;
  credits: Credit[];
}

/** Keep in step with docs/data-and-licences.md. */
export function listCreditGroups({ groups, uses, licenses }: AboutStrings): CreditGroup[] {
  return [
    {
      ...groups.glyphs,
      credits: [
        {
          name: 'Make Me a Hanzi, Hanzi Writer',
          usage: uses.outlines,
          license: licenses.arphic,
          licenseId: 'arphic',
        },
        { name: 'takushun-wu/han-ideographs-stroke-order', usage: uses.strokeOrder, license: 'CC0' },
        { name: 'cnchar', usage: uses.strokeNames, license: 'MIT', licenseId: 'cnchar' },
        { name: 'yi-bai/ids', usage: uses.components, license: 'MIT' },
        { name: 'zairkliu/CNBE-32', usage: uses.radicals, license: 'MulanPSL-2.0' },
        { name: 'AR PL UKai', usage: uses.layoutGuide, license: licenses.arphic },
        { name: 'TW-Kai (CNS 11643)', usage: uses.layoutGuide, license: 'OGDL-Taiwan 1.0' },
      ],
    },
    {
      ...groups.dictionary,
      credits: [
        { name: 'CC-CEDICT (MDBG)', usage: uses.englishMeanings, license: 'CC BY-SA 4.0' },
        { name: 'pinyin-pro', usage: uses.readings, license: 'MIT', licenseId: 'pinyinPro' },
        { name: 'Unihan, mozillazg/pinyin-data', usage: uses.rareReadings, license: 'Unicode License, MIT' },
        { name: '@node-rs/jieba', usage: uses.frequency, license: 'MIT', licenseId: 'jieba' },
      ],
    },
    {
      ...groups.lists,
      credits: [
        { name: 'Fusyong/textbook-parser', usage: uses.textbooks, license: licenses.ungranted },
        { name: 'zispace/hanzi-chars', usage: uses.standardLists, license: licenses.government },
        { name: 'becky82/mteh, krmanik/HSK-3.0', usage: uses.hsk, license: 'CC BY-SA 4.0' },
      ],
    },
    {
      ...groups.app,
      credits: [
        {
          name: 'Andika (SIL International)',
          usage: uses.pinyinFont,
          license: 'SIL OFL 1.1',
          licenseId: 'andika',
        },
        { name: 'Lucide', usage: uses.icons, license: 'ISC', licenseId: 'lucide' },
        { name: '@cantoo/pdf-lib', usage: uses.pdf, license: 'MIT', licenseId: 'pdfLib' },
        { name: '@pdf-lib/fontkit', usage: uses.pdf, license: 'MIT' },
      ],
    },
  ];
}
