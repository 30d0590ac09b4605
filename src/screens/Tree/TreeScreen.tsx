import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { NoResultsState } from '../../components/NoResultsState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TextCard } from '../../components/TextCard';
import { StepCard } from '../../components/tree/StepCard';
import { TreeFallback } from '../../components/tree/TreeFallback';
import { TreeHeader } from '../../components/tree/TreeHeader';
import { useStepItems } from '../../components/tree/useStepItems';
import { toTreeContent } from '../../domain/treeOutline';
import { useHasPermission } from '../../hooks/useHasPermission';
import type { AppScreenProps } from '../../navigation/types';
import { selectEquipment } from '../../redux/catalogue/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { TreeOverview } from '../../services/api';
import { VersionSection } from './components/VersionSection';
import { styles } from './styles';
import { useTreeVersion } from './useTreeVersion';

function getEditAction({
  draft,
  published,
}: TreeOverview): 'continueDraft' | 'edit' | 'build' {
  if (draft) {
    return 'continueDraft';
  }
  return published ? 'edit' : 'build';
}

export function TreeScreen({
  navigation,
  route,
}: AppScreenProps<'Tree'>): ReactElement {
  const { t } = useTranslation();
  const { equipmentId } = route.params;
  const equipment = useAppSelector(state =>
    selectEquipment(state, equipmentId),
  );
  const canEdit =
    useHasPermission('manage_catalogue') && equipment?.archived === false;
  const { overview, tree, treeId, request, selectVersion } =
    useTreeVersion(equipmentId);
  const content = useMemo(() => toTreeContent(tree), [tree]);
  const steps = useStepItems(content.outline, equipmentId);
  const errors = tree?.status === 'published' ? tree.validationErrors : [];
  const hasDetails = treeId !== undefined && steps.query === '';

  function renderEmptyList(): ReactElement {
    if (tree) {
      return <NoResultsState onClear={() => steps.setQuery('')} />;
    }
    if (overview && !treeId) {
      return (
        <EmptyState
          icon="git-network-outline"
          title={t('tree.viewer.empty.title')}
          message={t('tree.viewer.empty.message')}
        />
      );
    }
    return <TreeFallback request={request} />;
  }

  return (
    <Screen
      isScrollable={false}
      header={<TreeHeader equipment={equipment} tree={tree} steps={steps} />}
      footer={
        canEdit &&
        overview &&
        treeId === overview.published?.id && (
          <Button
            icon="create-outline"
            label={t(`tree.viewer.${getEditAction(overview)}`)}
            onPress={() => navigation.navigate('TreeEditor', { equipmentId })}
          />
        )
      }
    >
      <List
        key={treeId}
        ref={steps.listRef}
        data={steps.matches}
        keyExtractor={step => step.id}
        renderItem={({ item }) => (
          <StepCard
            step={item}
            errorMessage={
              errors.find(error => error.stepId === item.id)?.reason
            }
          />
        )}
        onRefresh={request.refetch}
        ListHeaderComponent={
          hasDetails ? (
            <View style={styles.listHeader}>
              <VersionSection
                versions={overview?.versions ?? []}
                treeId={treeId}
                onSelect={selectVersion}
              />
              {errors.length > 0 && (
                <Notice
                  tone="warning"
                  title={t('tree.viewer.invalid.title')}
                  message={t('tree.viewer.invalid.message')}
                />
              )}
              <TextCard
                icon="power"
                title={t('tree.instructions.shutdownInstructions.title')}
                text={content.shutdownInstructions}
              />
              <SectionHeader title={t('tree.viewer.steps')} />
            </View>
          ) : null
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          hasDetails ? (
            <View style={styles.listFooter}>
              <TextCard
                icon="refresh"
                title={t('tree.instructions.restoreInstructions.title')}
                text={content.restoreInstructions}
              />
            </View>
          ) : null
        }
      />
    </Screen>
  );
}
