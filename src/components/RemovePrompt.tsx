import { Prompt } from './Prompt';

interface Props {
  name: string;
  /** Left out for a row that has no file. */
  onDeleteFile?(): void;
  onRemove(): void;
  onClose(): void;
}

export function RemovePrompt({ name, onDeleteFile, onRemove, onClose }: Props) {
  return (
    <Prompt
      title="Remove this video?"
      text={`${name}\n\nYour original${onDeleteFile ? ' and any copy in the gallery are' : ' is'} never touched.`}
      onClose={onClose}
      actions={
        onDeleteFile
          ? [
              { label: 'Remove from list', onPress: onRemove },
              { label: 'Delete file too', kind: 'danger', onPress: onDeleteFile },
            ]
          : [{ label: 'Remove', onPress: onRemove }]
      }
    />
  );
}
