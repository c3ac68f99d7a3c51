import { GRADE_COUNTS, type SchoolSystem, type VolumeId } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createOptions } from '../../components/option';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStrings } from '../../locales/stringTable';
import { textbookStrings } from '../../locales/textbook';
import { spacing } from '../../theme/tokens';

const TERMS = [1, 2] as const;

interface Props {
  volumeId: VolumeId;
  onChange: (volumeId: VolumeId) => void;
}

export function VolumeSelector({ volumeId: { system, grade, term }, onChange }: Props): ReactNode {
  const strings = useStrings(textbookStrings);
  const gradeOptions = Array.from({ length: GRADE_COUNTS[system] }, (_, index) => ({
    value: index + 1,
    label: strings.grade(index + 1),
    shortLabel: strings.shortGrade(index + 1),
  }));

  function changeSystem(nextSystem: SchoolSystem): void {
    onChange({ system: nextSystem, grade: Math.min(grade, GRADE_COUNTS[nextSystem]), term });
  }

  return (
    <View style={styles.selector}>
      <View style={styles.pair}>
        <View style={styles.half}>
          <SegmentedControl
            label={strings.systemLabel}
            options={createOptions(strings.systems)}
            value={system}
            onChange={changeSystem}
          />
        </View>
        <View style={styles.half}>
          <SegmentedControl
            label={strings.termLabel}
            options={TERMS.map((value) => ({ value, label: strings.terms[value] }))}
            value={term}
            onChange={(nextTerm) => onChange({ system, grade, term: nextTerm })}
          />
        </View>
      </View>
      <SegmentedControl
        label={strings.gradeLabel}
        options={gradeOptions}
        value={grade}
        onChange={(nextGrade) => onChange({ system, grade: nextGrade, term })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: spacing.small },
  pair: { flexDirection: 'row', gap: spacing.small },
  half: { flex: 1 },
});
