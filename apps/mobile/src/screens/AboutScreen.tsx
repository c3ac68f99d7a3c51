import type { ReactNode } from 'react';
import { RowGroup } from '../components/Row';
import { Screen, ScrollColumn } from '../components/Screen';
import { Section } from '../components/Section';
import { AppSummary } from '../features/about/AppSummary';
import { CreditRow } from '../features/about/CreditRow';
import { listCreditGroups } from '../features/about/credits';
import { aboutStrings } from '../locales/about';
import { settingsStrings } from '../locales/settings';
import { useStrings } from '../locales/stringTable';

export function AboutScreen(): ReactNode {
  const creditGroups = listCreditGroups(useStrings(aboutStrings));
  return (
    <Screen title={useStrings(settingsStrings).about}>
      <ScrollColumn>
        <AppSummary />
        {creditGroups.map(({ title, footer, credits }) => (
          <Section key={title} title={title} footer={footer}>
            <RowGroup>
              {credits.map((credit) => (
                <CreditRow key={credit.name} credit={credit} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollColumn>
    </Screen>
  );
}
