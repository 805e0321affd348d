import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useFormatter } from '@/hooks/use-formatter';
import { openNodeEditor, useNodeActions } from '@/hooks/use-node-actions';
import { useMixStore } from '@/hooks/use-stores';
import { useRuntime } from '@/providers/runtime-context';
import { getNodeSettings } from '@/stores/mix-store';
import { getAdjustableProps } from '@/utils/adjustable-props';
import { describeTilt, describeWidth, getSpokenNodeValue } from '@/utils/node-labels';
import { type SteppedField, stepNodeSetting } from '@/utils/node-steps';

interface NodeControlProps {
  nodeId: string;
  name: string;
  children: ReactNode;
}

/** Presents a node to a screen reader, with an action for each of the Pad's gestures. */
export function NodeControl({ nodeId, name, children }: NodeControlProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const mixStore = useRuntime().stores.mix;
  const { deleteNode } = useNodeActions();
  const valueText = useMixStore((state) => getSpokenNodeValue(getNodeSettings(state, nodeId), t, formatter));

  function stepSetting(field: SteppedField, direction: 1 | -1): number {
    const state = mixStore.getState();
    const value = stepNodeSetting(field, getNodeSettings(state, nodeId)[field], direction);
    state.updateNode(nodeId, { [field]: value });
    return value;
  }

  // `valueText` omits tilt and width, so their actions announce the result themselves.
  function stepTilt(direction: 1 | -1): void {
    AccessibilityInfo.announceForAccessibility(describeTilt(stepSetting('tilt', direction), t, formatter));
  }

  function stepWidth(direction: 1 | -1): void {
    AccessibilityInfo.announceForAccessibility(describeWidth(stepSetting('width', direction), t, formatter));
  }

  const adjustableProps = getAdjustableProps(name, valueText, (direction) => stepSetting('level', direction), [
    { name: 'activate', label: t('node.edit', { name }), onAction: () => openNodeEditor(nodeId) },
    { name: 'darken', label: t('node.tones.darker'), onAction: () => stepTilt(-1) },
    { name: 'brighten', label: t('node.tones.brighter'), onAction: () => stepTilt(1) },
    { name: 'narrow', label: t('node.thinner'), onAction: () => stepWidth(-1) },
    { name: 'widen', label: t('node.fuller'), onAction: () => stepWidth(1) },
    { name: 'delete', label: t('common.delete'), onAction: () => deleteNode(nodeId) },
  ]);

  return (
    <View
      className="flex-1 items-center justify-center"
      onAccessibilityTap={() => openNodeEditor(nodeId)}
      {...adjustableProps}
    >
      {children}
    </View>
  );
}
