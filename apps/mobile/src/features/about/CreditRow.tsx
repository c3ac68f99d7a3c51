import { type ReactNode, useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Row } from '../../components/Row';
import type { Credit } from './credits';
import { LicenseText } from './LicenseText';

/** Opens the licence's text, when the app ships it. */
export function CreditRow({ credit }: { credit: Credit }): ReactNode {
  const { name, usage, license, licenseId } = credit;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row title={name} subtitle={`${usage} · ${license}`} onPress={licenseId && (() => setIsOpen(true))} />
      {isOpen && licenseId && (
        <BottomSheet title={license} isTall onClose={() => setIsOpen(false)}>
          <LicenseText licenseId={licenseId} />
        </BottomSheet>
      )}
    </>
  );
}
