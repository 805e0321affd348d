import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { usePendingAction } from '@/hooks/use-pending-action';
import { usePresetActions } from '@/hooks/use-preset-actions';
import { usePresetFiles } from '@/hooks/use-preset-files';
import { usePresetNameField } from '@/hooks/use-preset-name-field';
import type { PresetSheetRequest } from '@/hooks/use-preset-sheet-request';
import { createPresetContent } from '@/models/preset';
import { Confirmation } from './confirmation';
import { PresetNameInput } from './preset-name-input';
import { PresetOptions } from './preset-options';
import { UpdatePresetRow } from './update-preset-row';

type Step = 'options' | 'name' | 'discard' | 'delete';

interface PresetSheetProps {
  request: PresetSheetRequest;
  /** Runs when a valid name is submitted. */
  onSubmitName?(): void;
}

/** Opens when it mounts. Every step shares one sheet, because iOS cannot open a sheet while another is closing. */
export function PresetSheet({ request, onSubmitName }: PresetSheetProps): ReactNode {
  const { entry, initialName, takenNames, updatablePreset } = request;
  const { t } = useTranslation();
  const actions = usePresetActions();
  const { sharePreset } = usePresetFiles();
  const nameField = usePresetNameField(initialName, takenNames);
  const initialStep = entry ? 'options' : 'name';
  const [step, setStep] = useState<Step>(initialStep);
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = (): void => setIsVisible(false);
  const [isPending, runAction] = usePendingAction(closeSheet);

  function getTitle(): string {
    if (step === 'discard') return t('presets.discardTitle');
    if (!entry) return t('presets.saveTitle');
    if (step === 'delete') return t('presets.deleteTitle', { name: entry.name });
    if (step === 'name') return t(entry.savedPreset ? 'presets.renameTitle' : 'presets.saveCopy');
    return entry.name;
  }

  function saveName(name: string): Promise<boolean> {
    if (!entry) return actions.saveWorkingMix(name);
    if (entry.savedPreset) return actions.renamePreset(entry.id, name);
    return actions.addPreset(createPresetContent(name, entry.mix), 'presets.saved');
  }

  function handleSubmit(): void {
    const name = nameField.validateName();
    // The second tap of a double tap can arrive while the sheet is closing.
    if (name === null || !isVisible) return;
    onSubmitName?.();
    void runAction(() => saveName(name));
  }

  function handleClose(): void {
    if (step === 'discard') setStep('name');
    else if (nameField.isDirty) setStep('discard');
    else closeSheet();
  }

  const saveLabel = t(!entry && updatablePreset ? 'presets.saveAsNew' : 'common.save');

  return (
    <Sheet
      isVisible={isVisible}
      title={getTitle()}
      footer={
        step === 'name' && <Button variant="primary" label={saveLabel} isBusy={isPending} onPress={handleSubmit} />
      }
      onClose={handleClose}
    >
      {updatablePreset && step === initialStep && (
        <UpdatePresetRow
          presetName={updatablePreset.name}
          onPress={() => runAction(() => actions.updatePreset(updatablePreset.id))}
        />
      )}
      {step === 'name' && <PresetNameInput field={nameField} onSubmit={handleSubmit} />}
      {step === 'options' && entry && (
        <PresetOptions
          isStarter={!entry.savedPreset}
          onEditName={() => setStep('name')}
          onShare={() => runAction(() => sharePreset(entry))}
          onDelete={() => setStep('delete')}
        />
      )}
      {step === 'delete' && entry && (
        <Confirmation
          warning={t('presets.deleteWarning')}
          confirmLabel={t('common.delete')}
          cancelLabel={t('common.cancel')}
          isBusy={isPending}
          onConfirm={() => runAction(() => actions.deletePreset(entry.id))}
          onCancel={closeSheet}
        />
      )}
      {step === 'discard' && (
        <Confirmation
          warning={t('presets.discardWarning', { name: nameField.text.trim() })}
          confirmLabel={t('presets.discard')}
          cancelLabel={t('presets.keepEditing')}
          onConfirm={closeSheet}
          onCancel={() => setStep('name')}
        />
      )}
    </Sheet>
  );
}
