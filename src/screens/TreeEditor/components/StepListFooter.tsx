import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import type { TreeContent } from '../../../domain/treeOutline';
import {
  instructionFields,
  type InstructionFieldName,
} from '../instructionFields';
import { useStyles } from '../styles';

interface StepListFooterProps {
  content: TreeContent;
  onEditInstructions: (name: InstructionFieldName) => void;
}

export function StepListFooter({
  content,
  onEditInstructions,
}: StepListFooterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.listFooter}>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('tree.editor.hint')}
      </Text>
      <SectionHeader title={t('tree.instructions.title')} />
      <RowGroup>
        {instructionFields.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`tree.instructions.${name}.title`)}
            subtitle={content[name] || t('tree.instructions.none')}
            leading={<IconCircle icon={icon} />}
            onPress={() => onEditInstructions(name)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
