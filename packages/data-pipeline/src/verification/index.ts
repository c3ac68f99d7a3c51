export { findGlyphFaults } from './findGlyphFaults';
