import { LEVEL_IDS, type LevelId } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { createOptions } from '../../components/option';
import { SegmentedControl } from '../../components/SegmentedControl';
import { levelStrings } from '../../locales/levels';
import { useStrings } from '../../locales/stringTable';

type LevelGroup = keyof typeof levelStrings.zh.groups;

export function getLevelGroup(levelId: LevelId): LevelGroup {
  if (levelId === 'pre' || levelId === 'primary') return levelId;
  return levelId.startsWith('hsk2025') ? 'hsk2025' : 'hsk';
}

function listLevelIds(group: LevelGroup): LevelId[] {
  return LEVEL_IDS.filter((levelId) => getLevelGroup(levelId) === group);
}

interface Props {
  levelId: LevelId;
  onChange: (levelId: LevelId) => void;
}

export function LevelSelector({ levelId, onChange }: Props): ReactNode {
  const strings = useStrings(levelStrings);
  const group = getLevelGroup(levelId);
  const levelOptions = listLevelIds(group).map((value, index) => ({
    value,
    label: strings.levelName(value),
    shortLabel: String(index + 1),
  }));
  return (
    <>
      <SegmentedControl
        label={strings.groupLabel}
        options={createOptions(strings.groups)}
        value={group}
        onChange={(nextGroup) => onChange(listLevelIds(nextGroup)[0])}
      />
      {levelOptions.length > 1 && (
        <SegmentedControl
          label={strings.levelLabel}
          options={levelOptions}
          value={levelId}
          onChange={onChange}
        />
      )}
    </>
  );
}
