import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { readStrokeOrder } from './strokeOrder';

function readRow(row) {
  const referenceDirectory = mkdtempSync(path.join(tmpdir(), 'stroke-order-'));
  onTestFinished(() => rmSync(referenceDirectory, { recursive: true }));
  mkdirSync(path.join(referenceDirectory, 'stroke-order'));
  writeFileSync(path.join(referenceDirectory, 'stroke-order', 'order.tsv'), `${row}\n`);
  return [...readStrokeOrder(referenceDirectory)];
}

it('reads the sequence of a character', () => {
  expect(readRow('1\t木\tU+6728\t4\t1234\t\t')).toEqual([['木', '1234']]);
});

it('prefers the sequence of the GB glyph', () => {
  expect(readRow('1\t户\tU+6237\t4\t3351\t4513\t2.5')).toEqual([['户', '4513']]);
});

it('keeps the sequence where the GB glyph differs only in rank', () => {
  expect(readRow('1\t木\tU+6728\t4\t1234\t~\t2.5')).toEqual([['木', '1234']]);
});
