import { StyleSheet, View } from 'react-native';
import { t } from '@i18n/translate';
import {
  ButtonRow,
  Card,
  Column,
  corner,
  ListRow,
  palette,
  Row,
  space,
  Text,
  tones,
  useDesk,
} from '@ui';
import { useSetsUp, useSetupGuide } from '@viewmodels/admin/useSetupGuide';
import { useMember } from '@viewmodels/core/useWorkspace';

function Steps() {
  const { company } = useMember();
  const { steps, next, doneCount, importAssets } = useSetupGuide();
  const desk = useDesk();
  if (!next) return null;
  return (
    <Card>
      <Column gap="hair">
        <Text role="heading" aria-level={2} kind="title">
          {t('admin.setup.title', { company: company.name })}
        </Text>
        <Text kind="caption">
          {t('admin.setup.progress', { done: doneCount, all: steps.length })}
        </Text>
      </Column>
      <Row gap="xs">
        {steps.map(({ key }, index) => (
          <View
            key={key}
            style={[styles.notch, index < doneCount && styles.reached]}
          />
        ))}
      </Row>
      <Column gap="none">
        {steps.map(({ key, icon, done, open }) => (
          <ListRow
            key={key}
            icon={done ? 'confirm' : icon}
            tone={done ? 'green' : undefined}
            title={t(`admin.setup.${key}.title`)}
            detail={t(done ? 'common.done' : `admin.setup.${key}.hint`)}
            onPress={open}
          />
        ))}
      </Column>
      <ButtonRow
        tight={desk}
        actions={[
          importAssets && {
            label: t('admin.setup.import'),
            icon: 'spreadsheet',
            onPress: importAssets,
          },
          { label: t('admin.setup.next'), icon: 'forward', onPress: next.open },
        ]}
      />
    </Card>
  );
}

export const SetupGuide = () => useSetsUp() && <Steps />;

const styles = StyleSheet.create({
  notch: {
    flex: 1,
    height: space.xs,
    borderRadius: corner.round,
    backgroundColor: palette.border,
  },
  reached: { backgroundColor: tones.green.stripe },
});
