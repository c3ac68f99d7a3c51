export { loadSourceGlyphs, type SourceStroke } from './loadSourceGlyphs';
