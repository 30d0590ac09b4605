import { useKeyboard } from '@react-native-community/hooks';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { HeaderButton } from '../../../components/HeaderButton';
import { NoResultsState } from '../../../components/NoResultsState';
import { Screen } from '../../../components/Screen';
import { TreeHeader } from '../../../components/tree/TreeHeader';
import {
  useStepItems,
  type StepItem,
} from '../../../components/tree/useStepItems';
import { moveStep, type StepPosition } from '../../../domain/treeMoves';
import type { Equipment, TreeOverview } from '../../../services/api';
import { useScrollToStep } from '../hooks/useScrollToStep';
import { useStepInsertion } from '../hooks/useStepInsertion';
import { useTreeCommands } from '../hooks/useTreeCommands';
import { useTreeDraft } from '../hooks/useTreeDraft';
import { useTreeValidation } from '../hooks/useTreeValidation';
import type { InstructionFieldName } from '../instructionFields';
import { AddStepsSheet } from './AddStepsSheet';
import { ConflictFooter } from './ConflictFooter';
import { DraggableStepList } from './DraggableStepList';
import { EditorFooter } from './EditorFooter';
import { EditorMenu } from './EditorMenu';
import { EditorStepCard } from './EditorStepCard';
import { EmptyTree } from './EmptyTree';
import { InstructionSheet } from './InstructionSheet';
import { PublishSheet } from './PublishSheet';
import { StepListFooter } from './StepListFooter';
import { StepSheet } from './StepSheet';

interface TreeEditorProps {
  equipment: Equipment;
  overview: TreeOverview;
}

export function TreeEditor({
  equipment,
  overview,
}: TreeEditorProps): ReactElement {
  const { t } = useTranslation();
  const draft = useTreeDraft(overview);
  const { content, version, hasUnpublishedChanges } = draft;
  const steps = useStepItems(content.outline, equipment.id);
  const errors = useTreeValidation(equipment.id, content.outline);
  const commands = useTreeCommands(equipment, draft);
  const { addPoints, getMissingTestFix } = useStepInsertion(draft);
  const { keyboardShown } = useKeyboard();
  const scrollToStep = useScrollToStep(steps);
  const [sheet, setSheet] = useState<'add' | 'publish'>();
  const [instructionField, setInstructionField] =
    useState<InstructionFieldName>();
  const [selectedStepId, setSelectedStepId] = useState<string>();
  const selectedStep = steps.items.find(step => step.id === selectedStepId);
  const isEmpty = steps.items.length === 0;
  const isWholeTreeListed =
    !isEmpty && steps.matches.length === steps.items.length;

  function showStep(pointId: string | undefined): void {
    steps.setQuery('');
    scrollToStep(pointId);
  }

  function applyMove(stepId: string, position: StepPosition): void {
    draft.updateOutline(outline => moveStep(outline, stepId, position));
  }

  function renderStep(step: StepItem): ReactElement {
    const error = errors.find(({ stepId }) => stepId === step.id);
    const fix = error?.code === 'test_missing' && getMissingTestFix(step);
    return (
      <EditorStepCard
        step={step}
        errorMessage={error?.reason}
        hasHandle={isWholeTreeListed}
        onPress={() => setSelectedStepId(step.id)}
      >
        {fix && <Button key={step.id} variant="secondary" {...fix} />}
      </EditorStepCard>
    );
  }

  function renderFooter(): ReactNode {
    // Above the keyboard, the footer would cover the search results.
    if (keyboardShown || (isEmpty && !hasUnpublishedChanges)) {
      return null;
    }
    if (draft.hasConflict) {
      return (
        <ConflictFooter
          draft={draft}
          commands={commands}
          serverRevision={overview.revision}
        />
      );
    }
    return (
      <EditorFooter
        draft={draft}
        commands={commands}
        items={steps.items}
        errors={errors}
        onShowStep={showStep}
        onPublish={() => setSheet('publish')}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TreeHeader
          equipment={equipment}
          tree={
            hasUnpublishedChanges
              ? { status: 'draft', version }
              : overview.published
          }
          steps={steps}
          actions={
            <>
              <HeaderButton
                icon="add"
                label={t('tree.add.title')}
                onPress={() => setSheet('add')}
              />
              <EditorMenu
                draft={draft}
                hasSavedDraft={overview.draft !== undefined}
                onEditInstructions={setInstructionField}
                onDiscard={commands.discardDraft}
              />
            </>
          }
        />
      }
      footer={renderFooter()}
    >
      <DraggableStepList
        listRef={steps.listRef}
        items={steps.matches}
        isDraggable={isWholeTreeListed}
        renderStep={renderStep}
        onDrop={applyMove}
        empty={
          isEmpty ? (
            <EmptyTree equipment={equipment} onAddPoints={addPoints} />
          ) : (
            <NoResultsState onClear={() => steps.setQuery('')} />
          )
        }
        footer={
          isWholeTreeListed ? (
            <StepListFooter
              content={content}
              onEditInstructions={setInstructionField}
            />
          ) : undefined
        }
      />
      {selectedStep && (
        <StepSheet
          step={selectedStep}
          items={steps.items}
          updateOutline={draft.updateOutline}
          onMove={position => {
            applyMove(selectedStep.id, position);
            scrollToStep(selectedStep.pointId);
          }}
          onClose={() => setSelectedStepId(undefined)}
        />
      )}
      {instructionField && (
        <InstructionSheet
          title={t(`tree.instructions.${instructionField}.title`)}
          label={t(`tree.instructions.${instructionField}.label`)}
          hint={t(`tree.instructions.${instructionField}.hint`)}
          initialText={content[instructionField]}
          onChange={text =>
            draft.updateContent(current => ({
              ...current,
              [instructionField]: text,
            }))
          }
          onClose={() => setInstructionField(undefined)}
        />
      )}
      {sheet === 'add' && (
        <AddStepsSheet
          equipment={equipment}
          outline={content.outline}
          onAdd={points => {
            if (addPoints(points)) {
              setSheet(undefined);
              showStep(points[0]?.id);
            }
          }}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'publish' && (
        <PublishSheet
          equipment={equipment}
          draft={draft}
          onPublish={commands.publishDraft}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
