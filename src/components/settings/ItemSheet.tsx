import { useState, type ReactElement, type ReactNode } from 'react';
import { useAttackCount } from '../../hooks/useItems';
import { Overlay } from '../common/Overlay';
import { DeleteItem } from './DeleteItem';
import { ItemMenu } from './ItemMenu';
import type { ItemStep, ItemStepProps } from './itemSteps';
import { ConfirmMerge, PickMergeTarget } from './MergeItem';
import { RenameItem } from './RenameItem';
import { TypeChooser } from './TypeChooser';

function pageFor(step: ItemStep, props: ItemStepProps): { title: string; body: ReactElement } {
  const { id, name, type = null } = props.item;
  switch (step.name) {
    case 'menu':
      return { title: name, body: <ItemMenu {...props} /> };
    case 'rename':
      return { title: `Rename ${name}`, body: <RenameItem {...props} /> };
    case 'type':
      return {
        title: `Type of ${name}`,
        body: <TypeChooser treatmentId={id} current={type} onDone={props.onClose} />,
      };
    case 'pickTarget':
      return { title: `Merge ${name} into…`, body: <PickMergeTarget {...props} /> };
    case 'merge':
      return {
        title: `Merge ${name} into ${step.into.name}?`,
        body: <ConfirmMerge {...props} into={step.into} />,
      };
    case 'delete':
      return { title: `Delete ${name}?`, body: <DeleteItem {...props} /> };
  }
}

/** One sheet for every step, because iOS can't present a modal while another is closing. */
export function ItemSheet(props: Omit<ItemStepProps, 'attackCount' | 'onStep'>): ReactNode {
  const [step, setStep] = useState<ItemStep>({ name: 'menu' });
  const attackCount = useAttackCount(props.kind, props.item.id);
  if (attackCount === undefined) return null;

  const { title, body } = pageFor(step, { ...props, attackCount, onStep: setStep });
  return (
    <Overlay
      kind="sheet"
      title={title}
      hasAutoFocus={step.name === 'rename'}
      onClose={props.onClose}
    >
      {body}
    </Overlay>
  );
}
