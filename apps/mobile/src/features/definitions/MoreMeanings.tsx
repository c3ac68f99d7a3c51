import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type IconShape } from '../../components/Icon';
import { useResource } from '../../components/Resource';
import { Section } from '../../components/Section';
import type { Action } from '../../components/StateView';
import { Text } from '../../components/Text';
import { commonStrings } from '../../locales/common';
import { definitionStrings } from '../../locales/definitions';
import { useStrings } from '../../locales/stringTable';
import type { DefinitionSource } from '../../services/appServices';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { useAppDispatch, useAppSelector } from '../appState/hooks';
import { cacheDefinition, selectCachedDefinition } from './definitionsSlice';
import { useIsConnected } from './useIsConnected';

function StatusLine({
  icon,
  message,
  action,
}: {
  icon: IconShape;
  message: string;
  action?: Action;
}): ReactNode {
  return (
    <View style={styles.status}>
      <Icon shape={icon} color="secondaryText" size={16} />
      <Text preset="small" color="secondaryText" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

function OnlineMeanings({ code, source }: { code: string; source: DefinitionSource }): ReactNode {
  const strings = useStrings(definitionStrings);
  const { retry } = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const cachedDefinition = useAppSelector((state) => selectCachedDefinition(state, code, clock.now()));
  const load = useCallback(async () => {
    const definition = await source.fetch(code);
    dispatch(cacheDefinition(definition));
    return definition;
  }, [source, code, dispatch]);
  const resource = useResource(load, cachedDefinition);

  if (resource.status === 'loading') return <StatusLine icon={CloudDownload} message={strings.loading} />;
  if (resource.status === 'error') {
    return (
      <StatusLine
        icon={CloudAlert}
        message={strings.failed}
        action={{ label: retry, onPress: resource.retry }}
      />
    );
  }
  return (
    <Section title={strings.title}>
      <Card>
        {resource.value.senses.map(({ pinyin, text, examples }, index) => (
          <View key={index} style={styles.sense}>
            <Text color="primary">{`${index + 1}.`}</Text>
            <View style={styles.message}>
              <Text>{pinyin ? `${pinyin}  ${text}` : text}</Text>
              {examples.length > 0 && (
                <Text preset="caption" color="secondaryText">
                  {examples.join(' · ')}
                </Text>
              )}
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

/** Follows the built-in meaning, which stays on screen whatever happens here. */
export function MoreMeanings({ code }: { code: string }): ReactNode {
  const strings = useStrings(definitionStrings);
  const { definitionSource } = useServices();
  const isConnected = useIsConnected();
  if (!isConnected || !definitionSource) return <StatusLine icon={CloudOff} message={strings.offline} />;
  return <OnlineMeanings code={code} source={definitionSource} />;
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  message: { flex: 1 },
  sense: { flexDirection: 'row', gap: spacing.small },
});
