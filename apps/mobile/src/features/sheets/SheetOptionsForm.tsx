import { MAX_TRACE_ROW_COUNT, type SheetOptions } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { createOptions } from '../../components/option';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { commonStrings } from '../../locales/common';
import { sheetStrings } from '../../locales/sheets';
import { useStrings } from '../../locales/stringTable';

interface Props {
  options: SheetOptions;
  onChange: (changes: Partial<SheetOptions>) => void;
}

function TracingOptions({ options, onChange }: Props): ReactNode {
  const strings = useStrings(sheetStrings);
  return (
    <>
      <SegmentedControl
        label={strings.modelStyle}
        options={createOptions(strings.modelStyles)}
        value={options.modelStyle}
        onChange={(modelStyle) => onChange({ modelStyle })}
      />
      <RowGroup>
        <Row
          title={strings.traceRows}
          subtitle={strings.traceRowsHint}
          trailing={
            <Stepper
              label={strings.traceRows}
              value={options.traceRows}
              minimum={0}
              maximum={MAX_TRACE_ROW_COUNT}
              onChange={(traceRows) => onChange({ traceRows })}
            />
          }
        />
        <SwitchRow
          title={strings.showPinyin}
          value={options.showPinyin}
          onChange={(showPinyin) => onChange({ showPinyin })}
        />
        <SwitchRow
          title={strings.leftHanded}
          subtitle={strings.leftHandedHint}
          value={options.leftHanded}
          onChange={(leftHanded) => onChange({ leftHanded })}
        />
      </RowGroup>
    </>
  );
}

/** The layout options that apply to the sheet's kind. */
export function SheetOptionsForm({ options, onChange }: Props): ReactNode {
  const strings = useStrings(sheetStrings);
  const { grids } = useStrings(commonStrings);
  return (
    <Section title={strings.layout}>
      <SegmentedControl
        label={strings.grid}
        options={createOptions(grids)}
        value={options.grid}
        onChange={(grid) => onChange({ grid })}
      />
      <SegmentedControl
        label={strings.cellSize}
        options={createOptions(strings.cellSizes)}
        value={options.cellSize}
        onChange={(cellSize) => onChange({ cellSize })}
      />
      {options.kind === 'tracing' ? (
        <TracingOptions options={options} onChange={onChange} />
      ) : (
        <RowGroup>
          <SwitchRow
            title={strings.includeAnswers}
            subtitle={strings.includeAnswersHint}
            value={options.includeAnswers}
            onChange={(includeAnswers) => onChange({ includeAnswers })}
          />
        </RowGroup>
      )}
    </Section>
  );
}
