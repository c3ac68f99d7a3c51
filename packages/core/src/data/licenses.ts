/** The works whose licence text ships with the app. */
export type LicenseId = 'arphic' | 'cnchar' | 'pinyinPro' | 'jieba' | 'andika' | 'lucide' | 'pdfLib';

export type LicenseTexts = Record<LicenseId, string>;
