export { DAY_MS, getCalendarDate, getLocalDay } from './localDay';
export {
  decodeStrokeMisses,
  decodeStrokeResults,
  ENCODED_STROKE_RESULTS,
  encodeStrokeResults,
  type StrokeMiss,
} from './strokeResultEncoding';
