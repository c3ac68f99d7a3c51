import type { LicenseId } from '@inkgrid/core';
import { type ReactNode, useCallback } from 'react';
import { ResourceView, useResource } from '../../components/Resource';
import { Text } from '../../components/Text';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';
import { splitParagraphs } from './splitParagraphs';

export function LicenseText({ licenseId }: { licenseId: LicenseId }): ReactNode {
  const library = useCharacterLibrary();
  const resource = useResource(useCallback(() => library.loadLicenseTexts(), [library]));
  return (
    <ResourceView resource={resource}>
      {(licenseTexts) =>
        splitParagraphs(licenseTexts[licenseId]).map((paragraph, index) => (
          <Text key={index} preset="caption" selectable>
            {paragraph}
          </Text>
        ))
      }
    </ResourceView>
  );
}
