import { getLocalDay } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Row, RowGroup } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { backupStrings } from '../../locales/backup';
import { dateStrings } from '../../locales/dates';
import { useStrings } from '../../locales/stringTable';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../appState/hooks';
import { useToday } from '../history/useToday';
import { Avatar } from '../profiles/Avatar';
import { selectProfiles } from '../profiles/profilesSlice';
import { useSchoolingLabel } from '../profiles/useSchoolingLabel';
import type { BackupProfileSummary, BackupSummary } from './inspectBackup';

const COUNT_NAMES = ['attemptCount', 'favoriteCount', 'testCount', 'wordListCount', 'sheetCount'] as const;

function ProfileRow({ profile }: { profile: BackupProfileSummary }): ReactNode {
  const strings = useStrings(backupStrings);
  const formatSchooling = useSchoolingLabel();
  const counts = COUNT_NAMES.filter((name) => profile[name] > 0).map((name) =>
    strings.counts[name](profile[name]),
  );
  return (
    <Row
      leading={<Avatar name={profile.name} />}
      title={profile.name}
      subtitle={`${formatSchooling(profile)}\n${counts.join(strings.countSeparator) || strings.noRecords}`}
    />
  );
}

/** What a restore of the inspected file would add. */
export function BackupContents({ summary: { createdAt, profiles } }: { summary: BackupSummary }): ReactNode {
  const strings = useStrings(backupStrings);
  const dates = useStrings(dateStrings);
  const { clock } = useServices();
  const storedProfiles = useAppSelector(selectProfiles);
  const hasSameName = profiles.some(({ name }) => storedProfiles.some((stored) => stored.name === name));
  const today = useToday();
  const createdDay = getLocalDay(createdAt, clock.getUtcOffsetMinutes(createdAt));
  const title = strings.foundTitle(profiles.length);
  useAnnouncement(title);
  return (
    <>
      <View>
        <Text preset="subhead" role="heading">
          {title}
        </Text>
        <Text preset="caption" color="secondaryText">
          {strings.createdOn(dates.date(createdDay, today))}
        </Text>
      </View>
      <RowGroup>
        {profiles.map((profile, index) => (
          <ProfileRow key={index} profile={profile} />
        ))}
      </RowGroup>
      {storedProfiles.length > 0 && (
        <Notice tone="info" message={hasSameName ? strings.sameName : strings.addedOnly} />
      )}
    </>
  );
}
